import { FlatList, StyleSheet, View } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useLibrary } from '../../hooks/useLibrary';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Header, Notice, Pending, Text, useAsk, usePageStyle } from '../ui';
import { WaitingCard } from './WaitingCard';

export function WaitingList() {
  const { waiting } = useServices();
  const { undoable, attempt } = useFeedback();
  const ask = useAsk();
  const pageStyle = usePageStyle();
  const { value: list, ...pending } = useLoaded(waiting.list, useLibrary());
  const keys = list?.map(({ key }) => key) ?? [];

  async function clearAll() {
    const question = {
      title: t('waiting.clearAllTitle', { count: keys.length }),
      body: t('waiting.clearAllBody'),
      yes: t('waiting.clearConfirm'),
      isDestructive: true,
    };
    if (await ask.confirm(question)) undoable(t('waiting.cleared'), await waiting.clear(keys));
  }

  return (
    <>
      <Header title={t('waiting.title')}>
        {keys.length > 0 && (
          <Button
            compact
            look="plain"
            label={t('waiting.clearAll')}
            onPress={() => attempt(clearAll)}
          />
        )}
      </Header>
      {!list && <Pending {...pending} />}
      {list?.length === 0 && (
        <Notice icon="checkmark-done" title={t('waiting.none')} body={t('waiting.noneBody')} />
      )}
      {keys.length > 0 && (
        <FlatList
          data={list}
          keyExtractor={({ key }) => String(key)}
          windowSize={5}
          contentContainerStyle={pageStyle}
          ListHeaderComponent={<Text color="quiet">{t('waiting.intro')}</Text>}
          renderItem={({ item }) => (
            <View style={styles.card}>
              <WaitingCard labels={item} />
            </View>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
});

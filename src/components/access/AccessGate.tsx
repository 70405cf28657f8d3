import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { radius, size, spacing, useColors } from '../../theme';
import { Wordmark } from '../shell/Wordmark';
import { Button, Icon, Notice, Page, Text } from '../ui';

const PROMISES = [
  { key: 'label', icon: 'pricetags', hue: 0 },
  { key: 'search', icon: 'search', hue: 4 },
  { key: 'private', icon: 'lock-closed', hue: 3 },
] as const;

export function AccessGate() {
  const { sync, device } = useServices();
  const { tags } = useColors();
  const access = useStore(sync.store, (state) => state.access);
  const [ask] = useBusyAction(sync.requestAccess);

  if (access === 'denied') {
    return (
      <Notice icon="images-outline" title={t('access.deniedTitle')} body={t('access.deniedBody')}>
        <Button label={t('common.openSettings')} onPress={device.system.openSettings} />
      </Notice>
    );
  }

  return (
    <>
      <Page>
        <View style={styles.welcome}>
          <Wordmark height={48} />
          <View style={styles.intro}>
            <Text role="heading" variant="display">
              {t('access.title')}
            </Text>
            <Text color="quiet">{t('access.body')}</Text>
          </View>
          {PROMISES.map(({ key, icon, hue }) => (
            <View key={key} style={styles.promise}>
              <View style={[styles.badge, { backgroundColor: tags[hue].fill }]}>
                <Icon name={icon} tint={tags[hue].text} />
              </View>
              <View style={styles.words}>
                <Text variant="strong">{t(`access.${key}Title`)}</Text>
                <Text variant="caption" color="quiet">
                  {t(`access.${key}Body`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </Page>
      <View style={styles.footer}>
        <Button label={t('access.allow')} onPress={ask} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    gap: spacing.lg,
  },
  intro: { gap: spacing.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  badge: {
    width: 48,
    height: 48,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  footer: { width: '100%', maxWidth: size.readable, alignSelf: 'center', padding: spacing.gutter },
});

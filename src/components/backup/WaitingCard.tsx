import { ScrollView, StyleSheet, View } from 'react-native';
import type { WaitingLabels } from '../../domain/photos/candidates';
import type { KnownPhoto } from '../../domain/photos/identity';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Thumbnail } from '../grid/Thumbnail';
import { TagPill } from '../labels/TagChip';
import { Group, IconButton, Row, Tappable, Text, useAsk } from '../ui';

export function WaitingCard({
  labels: { key, name, tags, photo, candidates },
}: {
  labels: WaitingLabels;
}) {
  const { waiting, dates } = useServices();
  const { undoable, attempt } = useFeedback();
  const ask = useAsk();

  const describe = ({ filename, day, width, height }: KnownPhoto) =>
    [filename, dates.day(day), width && `${width}×${height}`].filter(Boolean).join(' · ');

  async function pick(candidate: KnownPhoto) {
    if (
      !(await ask.confirm({
        title: t('waiting.confirmTitle'),
        body: describe(candidate),
        yes: t('waiting.confirm'),
      }))
    )
      return;
    const { undo, isPartial } = await waiting.assign(key, candidate.key);
    undoable(t(isPartial ? 'waiting.partlyAssigned' : 'waiting.assigned'), undo);
  }

  const clear = async () => undoable(t('waiting.cleared'), await waiting.clear([key]));

  return (
    <Group>
      <View>
        <Row label={name ?? t('library.headings.unnamed')} detail={describe(photo)}>
          <IconButton
            small
            icon="trash-outline"
            color="quiet"
            label={t('waiting.clear')}
            onPress={() => attempt(clear)}
          />
        </Row>
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((label) => (
              <TagPill key={label} label={label} />
            ))}
          </View>
        )}
      </View>
      {candidates.length > 0 && (
        <View style={styles.choice}>
          <Text variant="caption" color="quiet">
            {t('waiting.pick')}
          </Text>
          <ScrollView horizontal contentContainerStyle={styles.candidates}>
            {candidates.map((candidate, i) => (
              <Tappable
                key={candidate.key}
                aria-label={t('waiting.candidate', {
                  number: i + 1,
                  description: describe(candidate),
                })}
                onPress={() => attempt(() => pick(candidate))}
              >
                <Thumbnail assetId={candidate.assetId} style={styles.candidate} />
              </Tappable>
            ))}
          </ScrollView>
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingTop: 0,
  },
  choice: { padding: spacing.gutter, gap: spacing.sm },
  candidates: { gap: spacing.sm },
  candidate: { width: 96, height: 96, borderRadius: radius.sm },
});

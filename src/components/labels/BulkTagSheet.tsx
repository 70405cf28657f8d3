import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { tagsAmong, type TaggingOutcome } from '../../domain/labels/tagging';
import type { PhotoKey, Tag } from '../../domain/photos/photo';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useTagDraft } from '../../hooks/useTagEntry';
import { t } from '../../i18n';
import { Button, Chip, ChipWrap, Sheet, Text, type Close } from '../ui';
import { TagChip } from './TagChip';
import { TagField } from './TagField';

const TAGS_AT_A_TIME = 20;

function summarise({ tagged, skipped, alreadyTagged }: TaggingOutcome, removed: number): string {
  const hasAdded = tagged.length + skipped.length + alreadyTagged > 0;
  return [
    hasAdded && t('labels.tagged', { count: tagged.length }),
    skipped.length > 0 && t('labels.skipped', { count: skipped.length }),
    alreadyTagged > 0 && t('labels.alreadyTagged', { count: alreadyTagged }),
    removed > 0 && t('labels.removed', { count: removed }),
  ]
    .filter(Boolean)
    .join('; ');
}

/** Closes with the photos that were skipped. */
export function BulkTagSheet({ photos, close }: { photos: PhotoKey[]; close: Close<PhotoKey[]> }) {
  const { labelling } = useServices();
  const { undoable } = useFeedback();
  const view = useLibrary();
  const present = useMemo(() => tagsAmong(view.catalog, photos), [view, photos]);
  const entry = useTagDraft();
  const [remove, setRemove] = useState<Tag[]>([]);
  const [shown, setShown] = useState(TAGS_AT_A_TIME);
  const hasInput = entry.hasInput || remove.length > 0;

  const [apply, isBusy] = useBusyAction(async () => {
    const add = entry.finish();
    if (!add) return;
    const outcome = await labelling.changeTags(photos, { add, remove });
    undoable(summarise(outcome, remove.length), outcome.undo);
    close(outcome.skipped);
  });

  return (
    <Sheet
      title={t('labels.tagTitle', { count: photos.length })}
      hasInput={hasInput}
      onClose={close}
      footer={
        <Button label={t('common.apply')} disabled={!hasInput} isBusy={isBusy} onPress={apply} />
      }
    >
      <TagField entry={entry} photos={photos} />
      {present.length > 0 && (
        <View>
          <Text variant="label" color="quiet">
            {t('labels.present')}
          </Text>
          <ChipWrap>
            {present.slice(0, shown).map(({ tag, count }) => {
              const isRemoved = remove.includes(tag);
              return (
                <TagChip
                  key={tag.id}
                  label={tag.label}
                  count={count}
                  struck={isRemoved}
                  endIcon={isRemoved ? 'arrow-undo' : 'close'}
                  aria-label={t(isRemoved ? 'labels.keepTag' : 'labels.removeTagFrom', {
                    label: tag.label,
                    count,
                  })}
                  onPress={() =>
                    setRemove(isRemoved ? remove.filter((each) => each !== tag) : [...remove, tag])
                  }
                />
              );
            })}
            {present.length > shown && (
              <Chip
                label={t('labels.more', { count: present.length - shown })}
                onPress={() => setShown(shown * 3)}
              />
            )}
          </ChipWrap>
        </View>
      )}
    </Sheet>
  );
}

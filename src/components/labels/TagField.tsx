import { View } from 'react-native';
import { MAX_TAGS_PER_PHOTO } from '../../domain/labels/limits';
import { tagProblem } from '../../domain/labels/rules';
import { tagIdeas } from '../../domain/labels/tagIdeas';
import type { PhotoKey } from '../../domain/photos/photo';
import { useLibrary } from '../../hooks/useLibrary';
import type { TagEntry } from '../../hooks/useTagEntry';
import { t } from '../../i18n';
import { Chip, ChipStrip, ChipWrap, TextField } from '../ui';
import { TagChip } from './TagChip';

interface Props {
  entry: TagEntry;
  /** The photos being tagged, whose neighbours suggest tags. */
  photos: PhotoKey[];
}

export function TagField({ entry, photos }: Props) {
  const { catalog } = useLibrary();
  const { labels, typed } = entry;
  const isFull = labels.length >= MAX_TAGS_PER_PHOTO;
  const ideas = isFull ? [] : tagIdeas(catalog, { typed, photos, chosen: labels });
  const problem = entry.problem ?? (typed.trim() ? tagProblem(typed) : null);

  return (
    <View>
      <TextField
        testID="tag-input"
        icon="pricetag-outline"
        label={t('labels.addTag')}
        placeholder={t(isFull ? 'labels.full' : 'labels.addTag')}
        disabled={isFull}
        autoCorrect={false}
        keepsFocus
        value={typed}
        error={problem && t(`problems.${problem}`)}
        onChangeText={entry.type}
        onSubmitEditing={entry.finish}
        onClear={typed ? () => entry.type('') : undefined}
      />
      <ChipWrap>
        {labels.map((label) => (
          <TagChip
            key={label}
            label={label}
            endIcon="close"
            aria-label={t('labels.removeTag', { label })}
            onPress={() => entry.remove(label)}
          />
        ))}
      </ChipWrap>
      {ideas.length > 0 && (
        <ChipStrip>
          {ideas.map(({ id, label }) => (
            <Chip key={id} icon="add" label={label} onPress={() => entry.add([label])} />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}

import { useState } from 'react';
import { nameProblem } from '../../domain/labels/rules';
import type { PhotoKey } from '../../domain/photos/photo';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { useTagDraft } from '../../hooks/useTagEntry';
import { t } from '../../i18n';
import { NameField } from '../labels/NameField';
import { TagField } from '../labels/TagField';
import { Button, ButtonRow, Chip, ChipWrap, Sheet, Text, type Close } from '../ui';

interface Props {
  photoKey: PhotoKey;
  lastTags: string[];
  close: Close<string[]>;
}

export function NameAndTagSheet({ photoKey, lastTags, close }: Props) {
  const { labelling } = useServices();
  const [name, setName] = useState('');
  const entry = useTagDraft();

  const [save, isBusy] = useBusyAction(async () => {
    const add = entry.finish();
    if (!add || nameProblem(name)) return;
    await labelling.name([photoKey], name);
    await labelling.changeTags([photoKey], { add });
    close(add);
  });

  return (
    <Sheet
      title={t('camera.sheetTitle')}
      hasInput
      onClose={close}
      footer={
        <ButtonRow>
          <Button look="soft" label={t('common.skip')} onPress={close} />
          <Button
            label={t('common.save')}
            disabled={!name.trim() && !entry.hasInput}
            isBusy={isBusy}
            onPress={save}
          />
        </ButtonRow>
      }
    >
      <Text variant="caption" color="quiet">
        {t('camera.saved')}
      </Text>
      <NameField value={name} onChangeText={setName} />
      <TagField entry={entry} photos={[photoKey]} />
      {lastTags.some((label) => !entry.labels.includes(label)) && (
        <ChipWrap>
          <Chip
            icon="repeat"
            label={t('camera.sameTags', { tags: lastTags.join(', ') })}
            onPress={() => entry.add(lastTags)}
          />
        </ChipWrap>
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { nameProblem, numberedName } from '../../domain/labels/rules';
import { tidyText } from '../../domain/labels/text';
import type { PhotoKey } from '../../domain/photos/photo';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, ButtonRow, Group, Sheet, SwitchRow, Text, type Close } from '../ui';
import { NameField } from './NameField';

export function BulkNameSheet({ photos, close }: { photos: PhotoKey[]; close: Close<true> }) {
  const { labelling, library } = useServices();
  const { undoable } = useFeedback();
  const [text, setText] = useState('');
  const [numbered, setNumbered] = useState(false);
  const [named] = useState(
    () => photos.filter((key) => library.view().catalog.names.of(key)).length,
  );

  const count = photos.length;
  const name = tidyText(text);
  const [first, last] = [1, count].map((number) =>
    numberedName(name || t('labels.name'), number, count),
  );
  const longest = numbered ? last : name;
  const canApply = name !== '' && !nameProblem(longest);

  const [nameAll, isBusy] = useBusyAction(async (given: string) => {
    const undo = await labelling.name(photos, given, { numbered });
    undoable(given ? t('labels.named', { count }) : t('labels.namesCleared'), undo);
    close(true);
  });

  return (
    <Sheet
      title={t('labels.nameTitle', { count })}
      hasInput={name !== ''}
      onClose={close}
      footer={
        <ButtonRow>
          {named > 0 && (
            <Button look="soft" label={t('labels.clearNames')} onPress={() => nameAll('')} />
          )}
          <Button
            label={t('common.apply')}
            disabled={!canApply}
            isBusy={isBusy}
            onPress={() => nameAll(name)}
          />
        </ButtonRow>
      }
    >
      <NameField autoFocus value={text} longest={longest} onChangeText={setText} />
      {count > 1 && (
        <Group>
          <SwitchRow
            label={t('labels.numbered')}
            detail={t('labels.numberedExample', { first, last })}
            value={numbered}
            onChange={setNumbered}
          />
        </Group>
      )}
      {named > 0 && (
        <Text variant="caption" color="quiet">
          {t('labels.replacesNames', { count: named })}
        </Text>
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { formatCount, t } from '../../i18n';
import type { PendingImport } from '../../services/backup/backup';
import type { LeftOut } from '../../services/backup/keywordImport';
import { Button, Group, Row, Sheet, SwitchRow, Text } from '../ui';

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 40;

function figure(label: string, count = 0, detail?: string) {
  if (count === 0) return null;
  return (
    <Row label={label} detail={detail}>
      <Text variant="strong">{formatCount(count)}</Text>
    </Row>
  );
}

function quote(text: string): string {
  const signs = Array.from(text);
  return `“${signs.slice(0, EXAMPLE_LENGTH).join('')}${signs.length > EXAMPLE_LENGTH ? '…' : ''}”`;
}

export function ImportSheet({
  preview,
  leftOut,
  apply,
  close,
}: PendingImport & { leftOut?: LeftOut; close(): void }) {
  const { undoable } = useFeedback();
  const [replaceNames, setReplaceNames] = useState(false);
  const changes = preview.newNames + preview.newTags + (replaceNames ? preview.conflicts : 0);
  const examples = leftOut?.tooLong.slice(0, EXAMPLES).map(quote).join(', ') ?? '';

  const [confirm, isBusy] = useBusyAction(async () => {
    undoable(t('backup.imported'), await apply({ replaceNames }));
    close();
  });

  return (
    <Sheet
      title={t(changes > 0 ? 'backup.previewTitle' : 'backup.nothingNew')}
      hasInput
      onClose={close}
      footer={
        changes > 0 ? (
          <Button label={t('backup.confirm')} isBusy={isBusy} onPress={confirm} />
        ) : (
          <Button look="soft" label={t('common.done')} onPress={close} />
        )
      }
    >
      <Group>
        {figure(t('backup.matched'), preview.matched) ?? <Row label={t('backup.noneMatched')} />}
        {figure(t('backup.waiting'), preview.waiting)}
        {figure(t('backup.newNames'), preview.newNames)}
        {figure(t('backup.newTags'), preview.newTags)}
        {figure(t('backup.overLimit'), preview.overLimit, t('backup.overLimitBody'))}
        {figure(t('backup.conflicts'), preview.conflicts)}
        {preview.conflicts > 0 && (
          <SwitchRow
            label={t('backup.replaceNames')}
            value={replaceNames}
            onChange={setReplaceNames}
          />
        )}
        {figure(
          t('backup.tooLong'),
          leftOut?.tooLong.length,
          t('backup.tooLongBody', { examples }),
        )}
        {figure(t('backup.inCloud'), leftOut?.inCloud)}
        {figure(t('backup.unreadable'), leftOut?.unreadable)}
      </Group>
    </Sheet>
  );
}

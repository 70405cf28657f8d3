import { useState } from 'react';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { messageOf, t } from '../../../i18n';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export interface TextRequest {
  title: string;
  label: string;
  initial?: string;
  /** The sheet stays open, with the text, if this throws or resolves false. */
  onSubmit(text: string): Promise<unknown>;
}

export function TextSheet({
  title,
  label,
  initial = '',
  onSubmit,
  close,
}: TextRequest & { close(): void }) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  const [submit, isBusy] = useBusyAction(async () => {
    try {
      if ((await onSubmit(text)) !== false) close();
    } catch (failure) {
      setError(messageOf(failure));
    }
  });

  return (
    <Sheet
      title={title}
      onClose={close}
      hasInput={text !== initial}
      footer={<Button label={t('common.save')} isBusy={isBusy} onPress={submit} />}
    >
      <TextField
        testID="name-input"
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

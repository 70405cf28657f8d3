import type { TextInputProps } from 'react-native';
import { nameProblem } from '../../domain/labels/rules';
import { t } from '../../i18n';
import { TextField } from '../ui';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onChangeText' | 'onBlur'> {
  value: string;
  /** The longest name that will be stored, when that is more than was typed. */
  longest?: string;
}

export function NameField({ longest, ...input }: Props) {
  const problem = nameProblem(longest ?? input.value);
  return (
    <TextField
      testID="name-input"
      multiline
      icon="text-outline"
      label={t('labels.name')}
      placeholder={t('labels.namePlaceholder')}
      error={problem && t(`problems.${problem}`)}
      {...input}
    />
  );
}

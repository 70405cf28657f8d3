import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { fonts, radius, size, spacing, typography, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  error?: string | null;
  disabled?: boolean;
  /** For a field that takes one entry after another. It lets go when submitted empty. */
  keepsFocus?: boolean;
  /** Shows a button that clears the field. */
  onClear?(): void;
}

export function TextField({
  label,
  icon,
  error,
  keepsFocus,
  onClear,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  const borderColor = error ? colors.danger : hasFocus ? colors.quiet : colors.field;

  return (
    <View>
      <View style={[styles.box, { backgroundColor: colors.field, borderColor }]}>
        {icon && <Icon name={icon} size={20} color="quiet" />}
        <View style={styles.entry}>
          {input.multiline && (
            // An unseen copy of the text gives a wrapping field its height.
            <Text
              aria-hidden
              style={[styles.wrapped, styles.unseen]}
            >{`${input.value}\u200b`}</Text>
          )}
          <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.quiet}
            cursorColor={colors.accent}
            returnKeyType="done"
            editable={!input.disabled}
            blurOnSubmit={!(keepsFocus && input.value)}
            {...input}
            onFocus={(event) => {
              setHasFocus(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setHasFocus(false);
              onBlur?.(event);
            }}
            style={[
              input.multiline ? [StyleSheet.absoluteFill, styles.wrapped] : styles.oneLine,
              styles.input,
              { color: colors.text },
            ]}
          />
        </View>
        {onClear && (
          <IconButton
            small
            icon="close-circle"
            color="quiet"
            label={t('common.clearText')}
            onPress={onClear}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  entry: { flex: 1 },
  oneLine: { minHeight: size.field - 2, paddingHorizontal: spacing.sm },
  wrapped: {
    paddingHorizontal: spacing.sm,
    paddingTop: 13,
    paddingBottom: 13,
    lineHeight: typography.body.lineHeight,
  },
  unseen: { maxHeight: 4 * size.field, opacity: 0 },
  input: {
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { radius, spacing, useColors } from '../../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { Close } from '../Overlays';
import { Backdrop } from '../Sheet';
import { Text } from '../Text';

export interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  body,
  yes,
  no,
  isDestructive,
  close,
}: Question & { close: Close<boolean> }) {
  const colors = useColors();
  return (
    <View style={styles.layer}>
      <Backdrop onClose={close} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {body !== undefined && <Text color="quiet">{body}</Text>}
        </ScrollView>
        <ButtonRow>
          <Button look="soft" label={no ?? t('common.cancel')} onPress={() => close(false)} />
          <Button
            look={isDestructive ? 'danger' : 'filled'}
            label={yes}
            onPress={() => close(true)}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, padding: spacing.lg, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    padding: 20,
    borderRadius: radius.sheet,
    gap: 20,
  },
  words: { gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { messageOf, t } from '../../i18n';
import { radius, spacing, useColors } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Notice({ icon, title, body, children }: Props) {
  const colors = useColors();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      <View style={styles.above} />
      <View style={[styles.badge, { backgroundColor: colors.accentSoft }]}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="quiet" style={styles.text}>
          {body}
        </Text>
      )}
      <View style={styles.below}>{children}</View>
    </ScrollView>
  );
}

export function Loading() {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.quiet}
      style={styles.loading}
    />
  );
}

/** Stands where loaded content will be: a spinner, or the failure with a way to try again. */
export function Pending({ error, reload }: { error?: unknown; reload(): void }) {
  if (!error) return <Loading />;
  return (
    <Notice icon="alert-circle-outline" title={t('common.loadFailed')} body={messageOf(error)}>
      <Button label={t('common.tryAgain')} onPress={reload} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', padding: spacing.lg, gap: spacing.sm },
  badge: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  // It sits above the middle, where an open keyboard does not cover it.
  above: { flexGrow: 1 },
  below: { flexGrow: 3, maxWidth: '100%', paddingTop: spacing.md, gap: spacing.sm },
  loading: { flex: 1 },
});

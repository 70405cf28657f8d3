import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Wordmark } from '../shell/Wordmark';
import { HeaderBar, IconButton } from '../ui';
import { useQueueSummary } from '../uploads/useQueueSummary';

function UploadsButton() {
  const summary = useQueueSummary();
  if (!summary) return null;
  return (
    <IconButton
      icon={summary.hasFailed ? 'cloud-offline-outline' : 'cloud-upload-outline'}
      color={summary.hasFailed ? 'danger' : 'quiet'}
      label={summary.text}
      onPress={() => router.navigate('/settings/uploads')}
    />
  );
}

export function LibraryHeader({ searchActions }: { searchActions: ReactNode }) {
  return (
    <HeaderBar
      start={
        <View style={styles.wordmark}>
          <Wordmark height={32} />
        </View>
      }
    >
      <UploadsButton />
      {searchActions}
      <IconButton
        icon="camera-outline"
        label={t('library.camera')}
        onPress={() => router.navigate('/camera')}
      />
      <IconButton
        icon="settings-outline"
        label={t('library.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginLeft: spacing.md },
});

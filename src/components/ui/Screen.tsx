import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { SchemeContext, schemes, size, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenProps {
  children: ReactNode;
  dark?: boolean;
  /** For screens whose controls, rather than a list, reach the bottom edge. */
  padBottom?: boolean;
}

export function Screen({ children, dark, padBottom }: ScreenProps) {
  const inherited = use(SchemeContext);
  const scheme = dark ? 'dark' : inherited;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const frame = {
    backgroundColor: schemes[scheme].background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: padBottom ? insets.bottom : 0,
  };
  return (
    <SchemeContext value={scheme}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.screen, frame]}>{children}</View>
    </SchemeContext>
  );
}

export function HeaderBar({ start, children }: { start: ReactNode; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <View style={styles.start}>{start}</View>
      {children}
    </View>
  );
}

export function Header({ title, children }: { title?: string; children?: ReactNode }) {
  const start = (
    <>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      {title !== undefined && (
        <Text role="heading" variant="heading" oneLine style={styles.title}>
          {title}
        </Text>
      )}
    </>
  );
  return <HeaderBar start={start}>{children}</HeaderBar>;
}

/** The content style of a scrolling page: gutters, a readable width, and room for the home bar. */
export function usePageStyle() {
  return [styles.page, { paddingBottom: useSafeAreaInsets().bottom + spacing.lg }];
}

export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={[usePageStyle(), styles.groups]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: {
    height: size.header,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  start: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.sm },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  groups: { paddingTop: spacing.sm, gap: spacing.lg },
});

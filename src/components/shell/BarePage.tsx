import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SchemeContext, schemes } from '../../theme';

/** A page that needs neither the database nor the navigator, for when one of them has failed. */
export function BarePage({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <View style={[styles.page, { backgroundColor: schemes[scheme].background }]}>{children}</View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});

import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { usePreference, useServices } from '../../hooks/useServices';
import { SchemeContext, schemes } from '../../theme';
import { OverlayHost } from '../ui';

/** What every screen sits in: the colour scheme, gestures, keyboard, sheets and toasts. */
export function Shell({ children }: { children: ReactNode }) {
  const { system } = useServices().device;
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: schemes[scheme].background }]}
      >
        <KeyboardProvider>
          <OverlayHost>{children}</OverlayHost>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { Stack } from 'expo-router';
import { useStore } from 'zustand';
import { Shell } from '../src/components/shell/Shell';
import { canSeePhotos } from '../src/device/photoLibrary';
import { useServices } from '../src/hooks/useServices';

export { CrashPage as ErrorBoundary } from '../src/components/shell/CrashPage';

export const unstable_settings = { anchor: 'index' };

const SCREENS = [
  'index',
  'camera',
  'tidy',
  'tags/index',
  'tags/[id]',
  'searches/[id]',
  'settings/index',
  'settings/cloud',
  'settings/uploads',
  'settings/waiting',
  'oauth/[provider]',
];

export default function RootLayout() {
  const hasAccess = useStore(useServices().sync.store, ({ access }) => canSeePhotos(access));
  return (
    <Shell>
      {/* Sideways drags select, swipe and draw, so only the screen's edge goes back. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={hasAccess}>
          {SCREENS.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          <Stack.Screen name="photo/[key]" options={{ animation: 'fade' }} />
          <Stack.Screen name="edit/[key]" options={{ animation: 'fade', gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={!hasAccess}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </Shell>
  );
}

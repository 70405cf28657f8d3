import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';
import { StartupFailure } from './components/shell/StartupFailure';
import type { Device } from './device/device';
import { useLoaded } from './hooks/useLoaded';
import { ServicesContext } from './hooks/useServices';
import { createServices } from './services/createServices';
import { launch } from './services/launch';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** The whole app, on whichever device an entry point hands in. */
export function Root({ device }: { device: Device }) {
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...Ionicons.font,
  });

  const start = useCallback(async () => {
    const services = await createServices(device);
    return { services, ...(await launch(services)) };
  }, [device]);
  const { value: app, error, reload } = useLoaded(start);
  useEffect(() => app?.stop, [app]);

  const isReady = Boolean((hasFonts || fontError) && (app || error));
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!app) return <StartupFailure error={error} onRetry={reload} />;
  return (
    <ServicesContext value={app.services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

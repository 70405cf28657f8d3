import type Constants from 'expo-constants';
import type * as CryptoModule from 'expo-crypto';
import type * as HapticsModule from 'expo-haptics';
import type * as KeepAwakeModule from 'expo-keep-awake';
import type * as LinkingModule from 'expo-linking';
import type * as LocalizationModule from 'expo-localization';
import type { Appearance, AppState, BackHandler } from 'react-native';
import type { System } from '../system';

export interface SystemModules {
  constants: typeof Constants;
  crypto: typeof CryptoModule;
  haptics: typeof HapticsModule;
  keepAwake: typeof KeepAwakeModule;
  linking: typeof LinkingModule;
  localization: typeof LocalizationModule;
  appearance: typeof Appearance;
  appState: typeof AppState;
  backHandler: typeof BackHandler;
}

/** Haptics and keeping awake are niceties that some phones refuse. */
const ignoreRefusal = (request: Promise<void>) => void request.catch(() => {});

export function expoSystem(modules: SystemModules): System {
  const { crypto, haptics, keepAwake } = modules;
  return {
    locale: modules.localization.getLocales()[0].languageTag,
    appVersion: modules.constants.expoConfig?.version ?? '',
    randomId: () => crypto.randomUUID(),
    sha256Base64: (text) =>
      crypto.digestStringAsync(crypto.CryptoDigestAlgorithm.SHA256, text, {
        encoding: crypto.CryptoEncoding.BASE64,
      }),
    openSettings: () => modules.linking.openSettings(),
    setAppearance: (appearance) =>
      modules.appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    tick: () => ignoreRefusal(haptics.selectionAsync()),

    onForegroundChange(listener) {
      // An iPhone's app switcher reports "inactive", and may end the app from there.
      const subscription = modules.appState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },

    onBack(handler) {
      const subscription = modules.backHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },

    keepAwake() {
      const tag = crypto.randomUUID();
      const activated = keepAwake.activateKeepAwakeAsync(tag);
      ignoreRefusal(activated);
      return () => ignoreRefusal(activated.then(() => keepAwake.deactivateKeepAwake(tag)));
    },
  };
}

import { expoSystem } from '../../src/device/expo/system';
import { systemModules } from '../../src/device/expo/systemModules';
import type { System } from '../../src/device/system';
import type { PhoneLink } from './phoneLink';
import { showSystemSettings } from './prompts';

/** The real adapter, but for what a browser lacks. Escape is Android's back button. */
export function browserSystem(phone: PhoneLink): System {
  const system = expoSystem(systemModules);
  const backHandlers: (() => void)[] = [];
  document.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') backHandlers.at(-1)?.();
  });

  return {
    ...system,
    openSettings: () => showSystemSettings(phone),
    tick: () => {},

    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },

    onBack(handler) {
      backHandlers.push(handler);
      return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
    },

    onForegroundChange(listener) {
      // Permissions are changed in the system's Settings, so the app leaves and comes back.
      const leaveAndReturn = () => [false, true].forEach((inForeground) => listener(inForeground));
      const stops = [
        system.onForegroundChange(listener),
        phone.onSettingsChange(['permission', 'limitedTo', 'camera'], leaveAndReturn),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

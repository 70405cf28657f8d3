import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

export function useBackButton(onBack: () => void, isEnabled = true) {
  const { system } = useServices().device;
  const handle = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? system.onBack(() => handle()) : undefined), [system, isEnabled]);
}

export function useForegroundChange(listener: (inForeground: boolean) => void) {
  const { system } = useServices().device;
  const handle = useEffectEvent(listener);
  useEffect(() => system.onForegroundChange((inForeground) => handle(inForeground)), [system]);
}

export function useUnmount(onUnmount: () => void) {
  const handle = useEffectEvent(onUnmount);
  useEffect(() => () => void handle(), []);
}

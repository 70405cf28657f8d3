import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ToastHost } from './ToastHost';

/** Without a value it means that the overlay was dismissed. */
export type Close<Value> = (value?: Value) => void;

type Present = <Value>(render: (close: Close<Value>) => ReactNode) => Promise<Value | undefined>;

const PresentContext = createContext<Present>(() => Promise.reject(new Error('No overlay host')));

export const usePresent = () => use(PresentContext);

/**
 * Shows sheets, dialogs and toasts above every screen. They are plain views, because iOS cannot
 * open the share sheet or another modal while a native modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<{ id: number; node: ReactNode }[]>([]);
  const lastId = useRef(0);

  const present: Present = useCallback(
    (render) =>
      new Promise((resolve) => {
        const id = ++lastId.current;
        const node = render((value) => {
          setLayers((shown) => shown.filter((layer) => layer.id !== id));
          resolve(value);
        });
        Keyboard.dismiss();
        setLayers((shown) => [...shown, { id, node }]);
      }),
    [],
  );

  return (
    <PresentContext value={present}>
      <View aria-hidden={layers.length > 0} style={styles.screens}>
        {children}
      </View>
      {layers.map(({ id, node }, i) => (
        <View key={id} aria-hidden={i < layers.length - 1} style={StyleSheet.absoluteFill}>
          {node}
        </View>
      ))}
      <ToastHost atTop={layers.length > 0} />
    </PresentContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run(): void };
}

export function createToastStore() {
  const store = createStore<{ toast: Toast | null; floor: number }>(() => ({
    toast: null,
    floor: 0,
  }));
  return {
    ...store,
    show: (toast: Toast) => store.setState({ toast }),
    hide: () => store.setState({ toast: null }),

    /** Lifts toasts over a screen's controls, until the returned function is called. */
    keepAbove(floor: number) {
      store.setState({ floor });
      return () => store.setState({ floor: 0 });
    },
  };
}

import { useMemo } from 'react';
import { messageOf, t } from '../i18n';
import type { Undo } from '../services/labels/labelWriter';
import { useServices } from './useServices';

export function useFeedback() {
  const { toasts } = useServices();
  return useMemo(() => {
    const fail = (message: string) => toasts.show({ message, isError: true });

    const takeBack = (undo: Undo) =>
      undo().then(
        () => toasts.show({ message: t('common.undone') }),
        () => fail(t('common.undoFailed')),
      );

    return {
      fail,
      show: toasts.show,

      undoable: (message: string, undo: Undo) =>
        toasts.show({ message, action: { label: t('common.undo'), run: () => takeBack(undo) } }),

      /** Runs what a tap asked for, and says so if it fails. */
      async attempt(work: () => unknown): Promise<void> {
        try {
          await work();
        } catch (error) {
          fail(messageOf(error));
        }
      },
    };
  }, [toasts]);
}

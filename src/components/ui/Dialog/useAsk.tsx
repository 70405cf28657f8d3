import { useMemo } from 'react';
import { createStore } from 'zustand';
import type { Task } from '../../../types/task';
import { usePresent } from '../Overlays';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { ConfirmDialog, type Question } from './ConfirmDialog';
import { ProgressSheet, type ProgressWords } from './ProgressSheet';
import { TextSheet, type TextRequest } from './TextSheet';

/** Dialogs as promises. Each resolves to undefined when it is dismissed. */
export function useAsk() {
  const present = usePresent();
  return useMemo(
    () => ({
      confirm: (question: Question) =>
        present<boolean>((close) => <ConfirmDialog {...question} close={close} />),

      choose: <const Value,>(title: string, choices: Choice<Value>[]) =>
        present<Value>((close) => <ChoiceSheet title={title} choices={choices} close={close} />),

      forText: (request: TextRequest) =>
        present((close) => <TextSheet {...request} close={close} />),

      /** Shows work's progress, with a way to stop it, until it is over or reports being complete. */
      async toWaitFor<Result>(words: ProgressWords, work: (task: Task) => Promise<Result>) {
        const controller = new AbortController();
        const progress = createStore(() => ({ done: 0, total: 0 }));
        let hide = () => {};
        void present((close) => {
          hide = close;
          controller.signal.addEventListener('abort', () => close());
          return <ProgressSheet {...words} progress={progress} onStop={() => controller.abort()} />;
        });
        const onProgress = (done: number, total: number) =>
          done < total ? progress.setState({ done, total }) : hide();
        return work({ signal: controller.signal, onProgress }).finally(() => hide());
      },
    }),
    [present],
  );
}

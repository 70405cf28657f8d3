import { useRef, useState } from 'react';
import { admitTags, distinctTags, splitTags, splitTyping } from '../domain/labels/rules';
import type { ProblemCode } from '../domain/problem';

interface Owner {
  labels: string[];
  onAdd(labels: string[]): void;
  onRemove(label: string): void;
}

/** Turns typing into tags. Text that cannot become one stays in the field, with the reason. */
export function useTagEntry({ labels, onAdd, onRemove }: Owner) {
  const [typed, setTyped] = useState('');
  // Not `typed`: a quick typist's next letter can arrive before the field is cleared.
  const lastText = useRef('');
  const [problem, setProblem] = useState<ProblemCode | null>(null);

  function offer(texts: string[], unfinished = '') {
    const admission = admitTags(labels, texts);
    if (admission.admitted.length > 0) onAdd(admission.admitted);
    setTyped([...admission.refused, unfinished].filter(Boolean).join(', '));
    setProblem(admission.problem);
    return admission;
  }

  return {
    labels,
    typed,
    problem,
    hasInput: labels.length > 0 || typed.trim() !== '',
    add: (texts: string[]) => void offer(texts),

    type(text: string) {
      const { finished, unfinished } = splitTyping(text);
      const isPastedList = finished.length > 0 && text.slice(0, -1) !== lastText.current;
      lastText.current = text;
      if (isPastedList) offer(splitTags(text));
      else offer(finished, unfinished);
    },

    remove(label: string) {
      setProblem(null);
      onRemove(label);
    },

    /** Every tag, with the text still in the field; null if that text breaks a rule. */
    finish(): string[] | null {
      const { admitted, refused } = offer(splitTags(typed));
      return refused.length > 0 ? null : [...labels, ...admitted];
    },
  };
}

/** For tags that are chosen first and stored later. */
export function useTagDraft() {
  const [labels, setLabels] = useState<string[]>([]);
  return useTagEntry({
    labels,
    onAdd: (added) => setLabels((chosen) => distinctTags([...chosen, ...added])),
    onRemove: (label) => setLabels((chosen) => chosen.filter((each) => each !== label)),
  });
}

export type TagEntry = ReturnType<typeof useTagEntry>;

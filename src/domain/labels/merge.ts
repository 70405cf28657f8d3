import type { PhotoKey } from '../photos/photo';
import { MAX_TAGS_PER_PHOTO } from './limits';
import { NO_LABELS, type Labels, type Naming } from './steps';
import { lowerOf } from './text';

export interface KeyedLabels extends Labels {
  key: PhotoKey;
}

export interface MergePlan {
  /** Names for photos that have none. */
  names: Naming[];
  /** Names for photos that have another. They are used only if the owner asks. */
  conflicts: Naming[];
  tags: { label: string; keys: PhotoKey[] }[];
  /** How many photos have no room for some incoming tag. */
  overLimit: number;
}

/** Adds incoming labels to those that photos have. Merging the same labels again adds nothing. */
export function planMerge(incoming: KeyedLabels[], present: Map<PhotoKey, Labels>): MergePlan {
  const plan: Omit<MergePlan, 'tags'> = { names: [], conflicts: [], overLimit: 0 };
  const tags = new Map<string, MergePlan['tags'][number]>();
  const merged = new Map<PhotoKey, Labels>();

  for (const { key, name, tags: labels } of incoming) {
    const has = merged.get(key) ?? present.get(key) ?? NO_LABELS;
    if (name !== null && name !== has.name) {
      (has.name === null ? plan.names : plan.conflicts).push({ key, name, replacing: has.name });
    }

    const held = has.tags.map(lowerOf);
    for (const label of labels) {
      const lower = lowerOf(label);
      if (held.includes(lower)) continue;
      if (held.length === MAX_TAGS_PER_PHOTO) {
        plan.overLimit++;
        break;
      }
      held.push(lower);
      if (!tags.has(lower)) tags.set(lower, { label, keys: [] });
      tags.get(lower)?.keys.push(key);
    }
    merged.set(key, { name: has.name ?? name, tags: held });
  }
  return { ...plan, tags: [...tags.values()] };
}

/** What an import will do, for the owner to see first. */
export interface MergePreview {
  matched: number;
  waiting: number;
  newNames: number;
  newTags: number;
  overLimit: number;
  conflicts: number;
}

export function previewOf(plan: MergePlan, matched: number, waiting: number): MergePreview {
  return {
    matched,
    waiting,
    newNames: plan.names.length,
    newTags: plan.tags.reduce((sum, { keys }) => sum + keys.length, 0),
    overLimit: plan.overLimit,
    conflicts: plan.conflicts.length,
  };
}

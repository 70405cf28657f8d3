import type { Transaction } from '../../db/database';
import { attachTag, detachTag, selectLabels, updateNames } from '../../db/labels';
import { PRESENT, WAITING } from '../../db/shelves';
import { deleteTagIfUnused, ensureTag, selectTag, updateTagLabel } from '../../db/tags';
import type { Catalog } from '../../domain/catalog/catalog';
import type { MergePlan } from '../../domain/labels/merge';
import type { LabelStep, Naming } from '../../domain/labels/steps';
import type { PhotoKey, Tag } from '../../domain/photos/photo';
import type { Core } from '../core';

export type Undo = () => Promise<unknown>;
type Plan = (tx: Transaction, catalog: Catalog) => LabelStep[] | Promise<LabelStep[]>;

/** What a step really changed: how to take it back, and how the index follows. */
interface Effect {
  inverse: LabelStep;
  patch(catalog: Catalog): void;
}

/** The one place where labels are written, and so the one mechanism of undo. */
export function createLabelWriter({ db, library, clock, device }: Omit<Core, 'preferences'>) {
  async function name(tx: Transaction, wanted: Naming[]): Promise<Effect> {
    const stored = await selectLabels(
      tx,
      wanted.map(({ key }) => key),
    );
    const namings = wanted.flatMap(({ key, name, replacing }) => {
      const was = stored.get(key)?.name;
      const applies = was !== undefined && (replacing === undefined || replacing === was);
      return applies && was !== name ? [{ key, name, was }] : [];
    });
    await updateNames(tx, namings, clock.now());
    return {
      inverse: {
        kind: 'name',
        namings: namings.map(({ key, name, was }) => ({ key, name: was, replacing: name })),
      },
      patch: ({ names }) =>
        names.set(
          namings.map(({ key }) => key),
          namings.map(({ name }) => name),
        ),
    };
  }

  async function attach(tx: Transaction, wanted: Tag, keys: PhotoKey[]): Promise<Effect | null> {
    const now = clock.now();
    const tag = await ensureTag(tx, wanted, now);
    const present = await attachTag(tx, PRESENT, { tagId: tag.id, keys });
    const waiting =
      present.length < keys.length ? await attachTag(tx, WAITING, { tagId: tag.id, keys }) : [];
    if (present.length + waiting.length === 0) {
      await deleteTagIfUnused(tx, tag.id);
      return null;
    }
    return {
      inverse: { kind: 'detach', tag, keys: present.concat(waiting) },
      patch(catalog) {
        // A photo that sync has stored but not yet shown will bring its tags along.
        const shown = present.filter((key) => catalog.has(key));
        catalog.tags.attach(catalog.tags.put(tag, now), shown);
      },
    };
  }

  async function detach(tx: Transaction, { id }: Tag, keys: PhotoKey[]): Promise<Effect | null> {
    const tag = await selectTag(tx, id);
    if (!tag) return null;
    const present = await detachTag(tx, PRESENT, { tagId: id, keys });
    const waiting =
      present.length < keys.length ? await detachTag(tx, WAITING, { tagId: id, keys }) : [];
    const wasLast = await deleteTagIfUnused(tx, id);
    return {
      inverse: { kind: 'attach', tag, keys: present.concat(waiting) },
      patch({ tags }) {
        tags.detach(tags.put(tag), new Set(present));
        if (wasLast) tags.drop(id);
      },
    };
  }

  async function relabel(tx: Transaction, tag: Tag): Promise<Effect | null> {
    const was = await selectTag(tx, tag.id);
    if (!was) return null;
    await updateTagLabel(tx, tag);
    return { inverse: { kind: 'relabel', tag: was }, patch: ({ tags }) => tags.put(tag) };
  }

  function perform(tx: Transaction, step: LabelStep) {
    if (step.kind === 'name') return name(tx, step.namings);
    if (step.kind === 'relabel') return relabel(tx, step.tag);
    return (step.kind === 'attach' ? attach : detach)(tx, step.tag, step.keys);
  }

  /** Plans and writes in one transaction, so the plan never sees labels that are out of date. */
  async function commit(plan: Plan): Promise<Undo> {
    const effects: Effect[] = [];
    await db.write(async (tx) => {
      for (const step of await plan(tx, library.view().catalog)) {
        const effect = await perform(tx, step);
        if (effect) effects.push(effect);
      }
      library.patch(tx, (catalog) => effects.forEach(({ patch }) => patch(catalog)));
      await library.noteLabelsChanged(tx);
    });
    return () => commit(() => effects.map(({ inverse }) => inverse).reverse());
  }

  /** The tag that has this label in any case, or a new one. */
  const tagFor = (label: string): Tag =>
    library.view().catalog.tags.labelled(label)?.tag ?? { id: device.system.randomId(), label };

  const stepsOfMerge = (plan: MergePlan, replaceNames: boolean): LabelStep[] => [
    { kind: 'name', namings: replaceNames ? plan.names.concat(plan.conflicts) : plan.names },
    ...plan.tags.map(({ label, keys }) => ({ kind: 'attach' as const, tag: tagFor(label), keys })),
  ];

  return { commit, tagFor, stepsOfMerge };
}

export type LabelWriter = ReturnType<typeof createLabelWriter>;

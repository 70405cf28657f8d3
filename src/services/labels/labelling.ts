import { selectTaggedKeys } from '../../db/labels';
import { distinctTags, numberedName, parseName, parseTag } from '../../domain/labels/rules';
import type { LabelStep } from '../../domain/labels/steps';
import { planTagging, type TaggingOutcome } from '../../domain/labels/tagging';
import type { PhotoKey, Tag } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import type { Searches } from '../searches';
import type { LabelWriter } from './labelWriter';

/** The owner's label actions. Each is one transaction, and resolves with its undo. */
export function createLabelling({ commit, tagFor }: LabelWriter, searches: Searches) {
  return {
    name: (keys: PhotoKey[], text: string, { numbered = false } = {}) =>
      commit((_, { timeline }) => {
        const name = parseName(text);
        const oldestFirst = [...keys].sort(
          (a, b) => timeline.positionOf(b) - timeline.positionOf(a),
        );
        if (name && numbered) parseName(numberedName(name, keys.length, keys.length));
        const namings = oldestFirst.map((key, i) => ({
          key,
          name: name && numbered ? numberedName(name, i + 1, keys.length) : name,
        }));
        return [{ kind: 'name', namings }];
      }),

    async changeTags(keys: PhotoKey[], change: { add?: string[]; remove?: Tag[] }) {
      let outcome: TaggingOutcome = { tagged: [], skipped: [], alreadyTagged: 0 };
      const undo = await commit((_, catalog) => {
        const add = distinctTags((change.add ?? []).map(parseTag)).map(tagFor);
        const remove = (change.remove ?? []).filter(({ id }) => add.every((tag) => tag.id !== id));
        outcome = planTagging(catalog, keys, { add, remove });
        return [
          ...remove.map((tag): LabelStep => ({ kind: 'detach', tag, keys })),
          ...add.map((tag): LabelStep => ({ kind: 'attach', tag, keys: outcome.tagged })),
        ];
      });
      return { ...outcome, undo };
    },

    renameTag: ({ id }: Tag, text: string) =>
      commit((_, { tags }) => {
        const label = parseTag(text);
        if ((tags.labelled(label)?.tag.id ?? id) !== id) throw new Problem('tagExists');
        return [{ kind: 'relabel', tag: { id, label } }];
      }),

    mergeTags: (from: Tag, into: Tag) =>
      commit(async (tx) => {
        const keys = await selectTaggedKeys(tx, from.id);
        await searches.followMerge(tx, from, into);
        return [
          { kind: 'detach', tag: from, keys },
          { kind: 'attach', tag: into, keys },
        ];
      }),

    deleteTag: (tag: Tag) =>
      commit(async (tx) => [{ kind: 'detach', tag, keys: await selectTaggedKeys(tx, tag.id) }]),
  };
}

export type Labelling = ReturnType<typeof createLabelling>;

import { router } from 'expo-router';
import { useMemo } from 'react';
import { parseTag } from '../../domain/labels/rules';
import type { Tag } from '../../domain/photos/photo';
import { taggedWith } from '../../domain/search/query';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useAsk } from '../ui';
import { AlbumRow } from './AlbumRow';

export function TagRow({ tag }: { tag: Tag }) {
  const { labelling, library } = useServices();
  const { undoable } = useFeedback();
  const ask = useAsk();
  const query = useMemo(() => taggedWith(tag), [tag]);

  async function offerMerge(into: Tag) {
    const labels = { from: tag.label, into: into.label };
    const question = {
      title: t('tags.mergeTitle', labels),
      body: t('tags.mergeBody', labels),
      yes: t('tags.merge'),
    };
    if (!(await ask.confirm(question))) return false;
    undoable(t('tags.merged', { label: into.label }), await labelling.mergeTags(tag, into));
  }

  async function rename(text: string) {
    const label = parseTag(text);
    const holder = library.view().catalog.tags.labelled(label)?.tag;
    if (holder && holder.id !== tag.id) return offerMerge(holder);
    if (label !== tag.label)
      undoable(t('tags.renamed', { label }), await labelling.renameTag(tag, label));
  }

  async function remove() {
    const { label } = tag;
    const question = {
      title: t('tags.deleteTitle', { label }),
      body: t('tags.deleteBody'),
      yes: t('common.delete'),
    };
    if (await ask.confirm({ ...question, isDestructive: true })) {
      undoable(t('tags.deleted', { label }), await labelling.deleteTag(tag));
    }
  }

  return (
    <AlbumRow
      label={tag.label}
      query={query}
      onOpen={() => router.navigate({ pathname: '/tags/[id]', params: { id: tag.id } })}
      onRename={rename}
      onDelete={remove}
    />
  );
}

import { useState } from 'react';
import { useStore } from 'zustand';
import type { Photo } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useForegroundChange, useUnmount } from '../../hooks/useSystemEvents';
import { useTagEntry } from '../../hooks/useTagEntry';
import { messageOf, t } from '../../i18n';
import { NameField } from '../labels/NameField';
import { TagField } from '../labels/TagField';

function PhotoName({ photo: { key, name } }: { photo: Photo }) {
  const { labelling, viewer } = useServices();
  const { fail } = useFeedback();
  const typed = useStore(viewer, ({ unsavedNames }) => unsavedNames[key]);

  async function save() {
    const unsaved = () => viewer.getState().unsavedNames[key];
    const text = unsaved();
    if (text === undefined) return;
    try {
      await labelling.name([key], text);
      if (unsaved() === text) viewer.keepUnsavedName(key, undefined);
    } catch (error) {
      fail(t('labels.nameNotSaved', { reason: messageOf(error) }));
    }
  }

  useUnmount(save);
  useForegroundChange((inForeground) => inForeground || save());

  return (
    <NameField
      value={typed ?? name ?? ''}
      onChangeText={(text) => viewer.keepUnsavedName(key, text)}
      onBlur={save}
    />
  );
}

function PhotoTags({ photo: { key, tags } }: { photo: Photo }) {
  const { labelling } = useServices();
  const { attempt, undoable } = useFeedback();
  const [photos] = useState([key]);

  const entry = useTagEntry({
    labels: tags.map(({ label }) => label),
    onAdd: (add) =>
      attempt(async () => {
        const { skipped } = await labelling.changeTags(photos, { add });
        if (skipped.length > 0) throw new Problem('tagLimit');
      }),
    onRemove: (label) =>
      attempt(async () => {
        const remove = tags.filter((tag) => tag.label === label);
        const { undo } = await labelling.changeTags(photos, { remove });
        undoable(t('labels.removedTag', { label }), undo);
      }),
  });
  useUnmount(entry.finish);

  return <TagField entry={entry} photos={photos} />;
}

/** Each photo gets fields of its own, so that typed text can only be saved to that photo. */
export function PhotoLabels({ photo }: { photo: Photo }) {
  return (
    <>
      <PhotoName key={`name ${photo.key}`} photo={photo} />
      <PhotoTags key={`tags ${photo.key}`} photo={photo} />
    </>
  );
}

import type { PhotoKey } from '../../domain/photos/photo';
import type { SelectionStore } from '../../store/selectionStore';
import { usePhotoActions } from '../actions/usePhotoActions';
import { BulkNameSheet } from '../labels/BulkNameSheet';
import { BulkTagSheet } from '../labels/BulkTagSheet';
import { usePresent } from '../ui';

export function useSelectionActions(selection: SelectionStore) {
  const present = usePresent();
  const finish = () => selection.replace([]);

  return {
    ...usePhotoActions({ keys: selection.keys, onDeleted: finish, onUploading: finish }),

    async openTagSheet() {
      const skipped = await present<PhotoKey[]>((close) => (
        <BulkTagSheet photos={selection.keys()} close={close} />
      ));
      if (skipped) selection.replace(skipped);
    },

    async openNameSheet() {
      if (await present<true>((close) => <BulkNameSheet photos={selection.keys()} close={close} />))
        finish();
    },
  };
}

import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import type { PhotoKey } from '../../domain/photos/photo';
import type { PhotoSequence } from '../../domain/search/results';
import { useLibrary, usePhoto } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { usePhotoActions } from '../actions/usePhotoActions';
import { LibraryPending } from '../library/LibraryPending';
import { FormDock, goBack, Header, IconButton, PillAction, PillBar } from '../ui';
import { PhotoLabels } from './PhotoLabels';
import { PAGER_REACH, PhotoPager } from './PhotoPager';
import { UploadStatus } from './UploadStatus';

function ActionBar({ photoKey: key }: { photoKey: PhotoKey }) {
  const actions = usePhotoActions({ keys: () => [key], onDeleted: goBack });
  return (
    <PillBar>
      <PillAction
        icon="color-wand-outline"
        label={t('actions.edit')}
        onPress={() => router.navigate({ pathname: '/edit/[key]', params: { key } })}
      />
      <PillAction {...actions.share} />
      <PillAction {...actions.email} />
      <PillAction {...actions.message} />
      <PillAction {...actions.upload} />
      <PillAction {...actions.delete} />
    </PillBar>
  );
}

/** The grid's results if they hold the photo at that cell, and otherwise the photo alone. */
function startingPoint(results: PhotoSequence | null, key: PhotoKey, cell: number) {
  const isFromGrid = results && cell < results.cellCount && results.keyAt(cell) === key;
  return isFromGrid
    ? { photos: results, cell }
    : { photos: { cellCount: 1, keyAt: () => key }, cell: 0 };
}

export function PhotoDetail({ photoKey, gridCell }: { photoKey: PhotoKey; gridCell: number }) {
  const { viewer, dates } = useServices();
  const { status } = useLibrary();
  const [{ photos, cell: firstCell }] = useState(() =>
    startingPoint(viewer.getState().sequence, photoKey, gridCell),
  );
  const [cell, setCell] = useState(firstCell);
  // Each jump makes a new pager, even one back to the cell where the last began.
  const [{ centre, jumps }, setPager] = useState({ centre: firstCell, jumps: 0 });
  const photo = usePhoto(photos.keyAt(cell));

  const jumpTo = useCallback((next: number) => {
    setCell(next);
    setPager((pager) => ({ centre: next, jumps: pager.jumps + 1 }));
  }, []);
  const swipeTo = useCallback(
    (next: number) => (Math.abs(next - centre) === PAGER_REACH ? jumpTo(next) : setCell(next)),
    [centre, jumpTo],
  );

  return (
    <>
      <Header title={photo && dates.day(photo.day)}>
        {photos.cellCount > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('detail.previous')}
              disabled={cell === 0}
              onPress={() => jumpTo(cell - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('detail.next')}
              disabled={cell === photos.cellCount - 1}
              onPress={() => jumpTo(cell + 1)}
            />
          </>
        )}
      </Header>
      <FormDock
        form={
          photo && (
            <>
              <PhotoLabels photo={photo} />
              <UploadStatus key={photo.key} photoKey={photo.key} />
            </>
          )
        }
        bar={photo && <ActionBar photoKey={photo.key} />}
      >
        {photo || status === 'ready' ? (
          <PhotoPager
            key={jumps}
            photos={photos}
            centre={centre}
            current={cell}
            onSwipe={swipeTo}
          />
        ) : (
          <LibraryPending />
        )}
      </FormDock>
    </>
  );
}

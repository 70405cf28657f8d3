import { router } from 'expo-router';
import type { SavedSearch } from '../../domain/search/savedSearch';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AlbumRow } from './AlbumRow';

export function SavedSearchRow({ search }: { search: SavedSearch }) {
  const { searches } = useServices();
  const { undoable } = useFeedback();
  return (
    <AlbumRow
      isSavedSearch
      label={search.name}
      query={search}
      onOpen={() => router.navigate({ pathname: '/searches/[id]', params: { id: search.id } })}
      onRename={(name) => searches.rename(search, name)}
      onDelete={async () =>
        undoable(t('tags.deleted', { label: search.name }), await searches.remove(search))
      }
    />
  );
}

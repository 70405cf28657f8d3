import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';
import { AlbumScreen } from '../../src/components/albums/AlbumScreen';
import { NotFound } from '../../src/components/shell/NotFound';
import { useServices } from '../../src/hooks/useServices';

export default function SavedSearchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const search = useStore(useServices().searches.store, ({ saved }) =>
    saved.find((each) => each.id === id),
  );
  return search ? <AlbumScreen title={search.name} query={search} /> : <NotFound />;
}

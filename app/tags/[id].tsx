import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { AlbumScreen } from '../../src/components/albums/AlbumScreen';
import { taggedWith } from '../../src/domain/search/query';
import { useLibrary } from '../../src/hooks/useLibrary';

export default function TagAlbumRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const label = useLibrary().catalog.tags.album(id)?.tag.label;
  const query = useMemo(() => taggedWith({ id, label: label ?? '' }), [id, label]);
  return <AlbumScreen title={label} query={query} />;
}

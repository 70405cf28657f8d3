import type { Query } from '../../domain/search/query';
import { t } from '../../i18n';
import { PhotoBrowser } from '../library/PhotoBrowser';
import { Header, Notice, Screen } from '../ui';

export function AlbumScreen({ title = t('tags.album'), query }: { title?: string; query: Query }) {
  return (
    <Screen>
      <PhotoBrowser
        album={query}
        renderHeader={(actions) => <Header title={title}>{actions}</Header>}
        empty={
          <Notice
            icon="albums-outline"
            title={t('tags.emptyAlbum')}
            body={t('tags.emptyAlbumBody')}
          />
        }
      />
    </Screen>
  );
}

import { AlbumList } from '../../src/components/albums/AlbumList';
import { Header, Screen } from '../../src/components/ui';
import { t } from '../../src/i18n';

export default function TagsRoute() {
  return (
    <Screen>
      <Header title={t('tags.title')} />
      <AlbumList />
    </Screen>
  );
}

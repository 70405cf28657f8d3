import { EmptyLibrary } from '../src/components/library/EmptyLibrary';
import { LibraryBanners } from '../src/components/library/LibraryBanners';
import { LibraryHeader } from '../src/components/library/LibraryHeader';
import { PhotoBrowser } from '../src/components/library/PhotoBrowser';
import { Screen } from '../src/components/ui';

export default function LibraryRoute() {
  return (
    <Screen>
      <PhotoBrowser
        renderHeader={(actions) => <LibraryHeader searchActions={actions} />}
        renderBanners={(isSearching) => <LibraryBanners isSearching={isSearching} />}
        empty={<EmptyLibrary />}
      />
    </Screen>
  );
}

import { useLibrary } from '../../hooks/useLibrary';
import { usePreference, useServices } from '../../hooks/useServices';
import { Pending } from '../ui';

/** Stands in for whatever needs the whole index, until it has loaded. */
export function LibraryPending() {
  const { library } = useServices();
  const sort = usePreference('sortOrder');
  return <Pending error={useLibrary().status === 'failed'} reload={() => library.load(sort)} />;
}

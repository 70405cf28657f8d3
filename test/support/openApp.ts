import Sqlite from 'better-sqlite3';
import { selectLabels } from '../../src/db/labels';
import { createServices } from '../../src/services/createServices';
import { launch } from '../../src/services/launch';
import { manualClock } from './manualClock';
import { nodeConnection } from './nodeConnection';

/** The real services and SQL on a memory phone. Opening the same phone again is a relaunch. */
export async function openApp(phone) {
  const sqlite = (phone.sqlite ??= new Sqlite(':memory:'));
  const clock = (phone.clock ??= manualClock());
  const connection = nodeConnection(sqlite);
  let isKilled = false;

  const guarded = (method) => async (statement, params) => {
    if (!/^\s*(SELECT|WITH|ROLLBACK)/.test(statement)) phone.beforeWrite(statement);
    if (isKilled) throw new Error('The app was killed');
    return connection[method](statement, params);
  };
  const openDatabase = async () => ({
    exec: guarded('exec'),
    run: guarded('run'),
    all: guarded('all'),
  });

  const services = await createServices({ ...phone.device, openDatabase }, clock);
  const { settled, stop } = await launch(services);
  await settled;

  const catalog = () => services.library.view().catalog;
  const photos = () => catalog().timeline.columns.keys.map((key) => catalog().photo(key));
  const photo = (assetId) => photos().find((each) => each.assetId === assetId);

  return {
    ...services,
    catalog,
    photos,
    photo,
    keys: (...assetIds) => assetIds.map((id) => photo(id).key),
    tag: (label) => catalog().tags.labelled(label)?.tag,
    storedLabels: () => selectLabels(connection),

    /** What the grid shows, as `{assetId: [name, ...tags]}` for labelled photos. */
    shown: () =>
      Object.fromEntries(
        photos()
          .filter(({ name, tags }) => name || tags.length > 0)
          .map(({ assetId, name, tags }) => [assetId, [name, ...tags.map(({ label }) => label)]]),
      ),

    async label(assetId, name, ...add) {
      const { key } = photo(assetId);
      await services.labelling.name([key], name ?? '');
      await services.labelling.changeTags([key], { add });
    },

    kill() {
      isKilled = true;
      stop();
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
    },
  };
}

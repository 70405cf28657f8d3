import type { Core } from './core';
import { createExporter } from './sending/exporter';
import { createOriginals } from './sync/originals';
import type { Sync } from './sync/sync';
import { createTemporaryFiles } from './temporaryFiles';

/** What the services that handle photo files share. */
export function createPhotoTools(core: Core, sync: Sync) {
  const temporary = createTemporaryFiles(core);
  return {
    temporary,
    originals: createOriginals(core, sync),
    exportPhoto: createExporter(core, temporary),
  };
}

export type PhotoTools = ReturnType<typeof createPhotoTools>;

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildPreview, startMetro } from './host/bundler';
import { startHost } from './host/host';

async function start() {
  const { values } = parseArgs({
    options: {
      preview: { type: 'boolean' },
      port: { type: 'string', default: '8100' },
      photos: { type: 'string' },
      data: { type: 'string', default: resolve('.data') },
    },
  });
  // npm runs scripts from the project's root, wherever it was called.
  const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

  console.log('Bundling Tagroll…');
  const { url } = await startHost({
    port: Number(values.port),
    dataDir: fromCaller(values.data),
    photosDir: values.photos && fromCaller(values.photos),
    app: values.preview ? await buildPreview() : await startMetro(),
  });
  console.log(`Tagroll is running at ${url}`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

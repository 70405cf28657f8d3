import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies, name, version } from './package.json';

buildSync({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
});

const manifest = {
  name,
  version,
  private: true,
  scripts: { start: 'node server.js' },
  dependencies,
};
writeFileSync('dist/package.json', `${JSON.stringify(manifest, null, 2)}\n`);

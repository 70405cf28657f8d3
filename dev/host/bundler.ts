import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT, runExpo, spawnExpo } from './expoCli';
import { freePort } from './freePort';

/** Where the app's own pages come from. */
export type AppSource = { dir: string } | { metroUrl: string };

export const PREVIEW = { dir: join(ROOT, 'dev/dist') };

const SOURCES = [
  'app',
  'src',
  'assets',
  'dev/browser',
  'dev/public',
  'dev/index.tsx',
  'dev/protocol.ts',
  'dev/app.json',
  'dev/metro.config.js',
  'package-lock.json',
];

function filesUnder(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

export async function buildPreview(): Promise<AppSource> {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    if (!file.includes('__tests__')) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');

  const stamp = join(PREVIEW.dir, '.sources');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    await runExpo('export', '--platform', 'web', '--output-dir', 'dist', 'dev');
    writeFileSync(stamp, digest);
  }
  return PREVIEW;
}

/** Resolves once the first bundle is built, so that the printed address opens at once. */
export async function startMetro(): Promise<AppSource> {
  const port = await freePort();
  const metroUrl = `http://localhost:${port}`;
  const metro = spawnExpo('start', 'dev', '--web', '--localhost', '--port', String(port));

  while (metro.exitCode === null) {
    const page = await fetch(metroUrl).catch(() => sleep(250));
    if (!page) continue;
    const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
    await (await fetch(metroUrl + bundlePath)).arrayBuffer();
    return { metroUrl };
  }
  throw new Error('Metro did not start');
}

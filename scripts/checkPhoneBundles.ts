import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from '../dev/host/expoCli';

const OUTPUT = '.cache/phone-bundles';
const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/(dev|test|bench|server)\/|^\/src\/.*__tests__/;

async function checkPhoneBundles() {
  // Hermes' compiler has no build for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  await runExpo('export', ...flags, '--source-maps', '--output-dir', OUTPUT);

  for (const platform of PLATFORMS) {
    const dir = join(OUTPUT, '_expo/static/js', platform);
    const [bundle, map] = readdirSync(dir).sort();
    const { sources } = JSON.parse(readFileSync(join(dir, map), 'utf8')) as { sources: string[] };
    assert(sources.includes('/src/device/expo/photoLibrary.ts'), 'The real adapters are missing');
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
    console.log(`${platform}: ${bundle} holds ${sources.length} modules, none from dev/ or test/`);
  }
}

void checkPhoneBundles();

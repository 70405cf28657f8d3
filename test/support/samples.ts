import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const SAMPLES_DIR = resolve(process.env.SAMPLE_PHOTOS ?? 'no-samples');
const manifest = join(SAMPLES_DIR, 'expected.json');

export const hasExiftool = spawnSync('exiftool', ['-ver']).status === 0;

/** Real photos, each with what exiftool reads in it. None unless SAMPLE_PHOTOS names a folder. */
export const samples = existsSync(manifest)
  ? JSON.parse(readFileSync(manifest, 'utf8')).filter(({ mimeType }) =>
      mimeType.startsWith('image/'),
    )
  : [];

export const bytesOfSample = ({ file }) => readFileSync(join(SAMPLES_DIR, file));

/** Every tag that exiftool finds in each file, embedded documents included. */
export function exiftool(files) {
  const dir = mkdtempSync(join(tmpdir(), 'tagroll-'));
  const paths = files.map((_, i) => join(dir, `${i}.jpg`));
  paths.forEach((path, i) => writeFileSync(path, files[i]));
  const json = execFileSync('exiftool', ['-j', '-a', '-n', '-G1', '-ee', '-q', ...paths], {
    maxBuffer: 1e8,
  });
  rmSync(dir, { recursive: true });
  return JSON.parse(json.toString());
}

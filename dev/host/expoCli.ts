import { execFile, spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = resolve(__dirname, '../..');

const cli = require.resolve('expo/bin/cli');
const options = {
  cwd: ROOT,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  },
};

/** Resolves to what the command printed. */
export async function runExpo(...args: string[]): Promise<string> {
  return (await promisify(execFile)(process.execPath, [cli, ...args], options)).stdout;
}

export function spawnExpo(...args: string[]) {
  const child = spawn(process.execPath, [cli, ...args], {
    ...options,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return child;
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startClouds } from '../../dev/cloud/clouds';
import { startServer } from '../../dev/cloud/server';
import { TEST_LOGIN } from '../../dev/cloud/testLogins';
import { freePort, LOOPBACK } from '../../dev/host/freePort';

async function redirectFrom(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) throw new Error(`No redirect: ${response.status} ${await response.text()}`);
  return location;
}

/** Does what a person does in the sign-in browser, and resolves to the link back to the app. */
export async function signInThroughBrowser(
  authorizeUrl: string,
  form: object = {},
): Promise<string> {
  const body = new URLSearchParams({ ...TEST_LOGIN, allow: 'yes', ...form });
  return redirectFrom(
    await redirectFrom(await redirectFrom(authorizeUrl), { method: 'POST', body }),
  );
}

/** The real server on the stand-in clouds. */
export async function startCloudRig(settings: Record<string, string> = {}, now = Date.now) {
  const dir = mkdtempSync(join(tmpdir(), 'tagroll-'));
  const dataDir = join(dir, 'server');
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const log: string[] = [];
  const logStream = { write: (line: string) => void log.push(line) };

  const clouds = await startClouds(dir, url, now);
  const start = () =>
    startServer(
      clouds,
      { DATA_DIR: dataDir, PORT: String(port), LOG_LEVEL: 'info', ...settings },
      { now, logStream },
    );
  let server = await start();

  return {
    url,
    dataDir,
    clouds,
    log,
    async restart() {
      await server.close();
      // Clients in this process need a moment to see that their kept connections have closed.
      await sleep(20);
      server = await start();
    },
    async close() {
      await server.close();
      await clouds.close();
      rmSync(dir, { recursive: true });
    },
  };
}

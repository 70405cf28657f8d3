import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { PREVIEW } from '../../../dev/host/bundler';
import { startHost } from '../../../dev/host/host';
import { Tagroll } from './tagroll';

export const test = base.extend({
  /** Starts a phone of the test's own, on a folder of photos if one is given. */
  startPhone: async ({ page }, provide) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'tagroll-'));
    const errors = [];
    const foreignRequests = [];
    page.on('pageerror', (error) => errors.push(error));
    page.on('request', (request) => {
      if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        foreignRequests.push(request.url());
    });

    let host;
    await provide(async (photosDir) => {
      host = await startHost({ port: 0, dataDir, photosDir, app: PREVIEW });
      return new Tagroll(page, host.url);
    });

    expect(errors).toEqual([]);
    expect(foreignRequests).toEqual([]);
    await host?.close();
    rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 });
  },

  app: async ({ startPhone }, provide) => provide(await startPhone()),
});

export { expect };

/** `p0` is the newest, and all fall in one month. */
export const photosOf = (count, labelsOf = (_) => ({})) =>
  Array.from({ length: count }, (_, i) => ({
    id: `p${i}`,
    takenAt: Date.UTC(2024, 4, 30, 12) - i * 10_000,
    ...labelsOf(i),
  }));

export const FIVE_TAGS = ['A', 'B', 'C', 'D', 'E'];

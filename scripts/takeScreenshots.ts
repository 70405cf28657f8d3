import { mkdirSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { buildPreview } from '../dev/host/bundler';
import { startHost } from '../dev/host/host';
import { launchOptions, PHONE } from '../test/browser/support/chromium';
import { Tagroll } from '../test/browser/support/tagroll';
import { tour } from '../test/browser/support/tour';

const OUTPUT = 'dev/screenshots';
const SCREENS = ['library', 'search', 'selection', 'detail', 'crop'];
const THUMBNAIL_TIME = 2500;

async function takeScreenshots() {
  mkdirSync(OUTPUT, { recursive: true });
  const host = await startHost({
    port: 0,
    dataDir: '.cache/screenshots',
    app: await buildPreview(),
  });
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });

  await tour(new Tagroll(page, host.url), async (screen) => {
    if (!SCREENS.includes(screen)) return;
    await page.waitForTimeout(THUMBNAIL_TIME);
    await sharp(await page.screenshot({ animations: 'disabled' }))
      .webp()
      .toFile(`${OUTPUT}/${screen}.webp`);
  });
  await browser.close();
  await host.close();
}

void takeScreenshots();

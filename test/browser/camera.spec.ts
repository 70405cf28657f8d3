import sharp from 'sharp';
import { launchOptions } from './support/chromium';
import { expect, photosOf, test } from './support/fixtures';
import { bytesAt } from './support/tagroll';

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream'),
  permissions: ['camera'],
});

test('the real expo-camera shoots one photo after another, with the last shot’s tags', async ({
  app,
  page,
}) => {
  await app.install(photosOf(1));
  await app.tap('Camera', 'Shutter', 'Use Photo');
  await expect(page.locator('video')).toHaveCount(1);
  await app.byId('name-input').fill('Gutter');
  await app.byId('tag-input').fill('Roof, Job 12');
  await app.tap('Save', 'Flash off', 'Shutter', 'Use Photo', 'Same as last: Roof, Job 12', 'Save');
  await app.tap('Shutter', 'Use Photo', 'Skip', 'Back');

  await expect(app.count).toHaveText('4 photos');
  await app.search('roof job today');
  await expect(app.count).toHaveText('2 photos');
  const [newest] = (await app.state()).photos;
  expect(await sharp(await bytesAt(newest.url)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
  });
});

test('a denied camera offers Settings, and a full phone keeps the shot', async ({ app }) => {
  await app.install(photosOf(1));
  await app.setPhone({ camera: 'denied', storageFull: true });
  await app.tap('Camera', 'Open Settings', 'On', 'Back to Tagroll', 'Shutter', 'Use Photo');
  await expect(app.toast).toContainText('Storage is full');

  await app.setPhone({ storageFull: false });
  await app.tap('Use Photo', 'Skip');
  expect((await app.state()).photos).toHaveLength(2);
});

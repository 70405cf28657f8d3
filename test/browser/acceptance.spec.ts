import sharp from 'sharp';
import { expect, FIVE_TAGS, photosOf, test } from './support/fixtures';
import { bytesAt, pointIn } from './support/tagroll';

test('first launch with permission shows all photos, newest first', async ({ app }) => {
  await app.install(photosOf(9).reverse(), 'undetermined');
  await app.tap('Continue', 'Allow Full Access');
  await expect.poll(app.shownIds).toEqual(photosOf(9).map(({ id }) => id));
});

test('permission denied shows only Open Settings', async ({ app, page }) => {
  await app.install(photosOf(2), 'undetermined');
  await app.tap('Continue', "Don't Allow");
  await expect(page.getByRole('button')).toHaveText(['Open Settings']);

  await app.tap('Open Settings', 'Full Access', 'Back to Tagroll');
  await expect(app.count).toHaveText('2 photos');
});

test('a named photo is found by the start of its name', async ({ app }) => {
  await app.install(photosOf(3));
  await app.cell('p1').click();
  await app.byId('name-input').fill('Passport scan');
  await app.tap('Back');
  await app.search('pass');
  await expect.poll(app.shownIds).toEqual(['p1']);
});

test('date search shows only the month that was typed', async ({ app }) => {
  const dates = {
    early: '2015-03-01',
    late: '2015-03-31',
    april: '2015-04-01',
    other: '2016-03-05',
  };
  await app.install(Object.entries(dates).map(([id, date]) => ({ id, takenAt: Date.parse(date) })));
  await app.search('mar 2015');
  await expect.poll(app.shownIds).toEqual(['late', 'early']);
});

for (const kind of ['mouse', 'touch']) {
  test(`slide selection by ${kind} checks the 12 cells that it crosses`, async ({ app }) => {
    await app.install(photosOf(60));
    await app.select();
    await app.drag(
      kind,
      ...(await Promise.all([0, 3, 7, 4, 8, 11].map((i) => pointIn(app.cell(`p${i}`))))),
    );
    await expect(app.byId('selection-count')).toHaveText('12');
    for (const { id } of photosOf(12)) await expect(app.cell(id)).toBeChecked();
  });
}

test('bulk tagging skips photos at the five-tag limit', async ({ app }) => {
  await app.install(photosOf(10, (i) => ({ tags: i < 2 ? FIVE_TAGS : [] })));
  await app.tap('Select', 'Select all', 'Tag');
  await app.byId('tag-input').fill('Trip');
  await app.tap('Apply');

  await expect(app.toast).toContainText('Tagged 8 photos; 2 skipped (5-tag limit)');
  await expect(app.byId('selection-count')).toHaveText('2');
  await app.sortBy('Tag A→Z');
  await expect(app.button('Trip, 8 photos')).toBeVisible();
});

test('the add-tag field is disabled on a photo with five tags', async ({ app }) => {
  await app.install(photosOf(1, () => ({ tags: FIVE_TAGS })));
  await app.cell('p0').click();
  await expect(app.byId('tag-input')).toBeDisabled();
  await app.tap('Remove C');
  await expect(app.byId('tag-input')).toBeEditable();
});

test('camera retake and use saves exactly one photo, with its tag', async ({ app }) => {
  await app.install([]);
  await app.button('Camera').last().click();
  await app.tap('Shutter', 'Retake', 'Shutter');
  await app.button('Use Photo').evaluate((button) => [1, 2].forEach(() => button.click()));
  await app.byId('tag-input').fill('Receipts');
  await app.tap('Save', 'Back');

  await expect(app.cells).toHaveAccessibleName(/Receipts/);
  expect((await app.state()).photos).toHaveLength(1);
});

test('editing saves a new photo with the original’s tags and date', async ({ app }) => {
  await app.install(photosOf(1, () => ({ name: 'Picnic', tags: ['Family'] })));
  const [original] = (await app.state()).photos;
  const before = await bytesAt(original.url);
  await app.cell('p0').click();
  await app.tap('Edit', '1:1', 'Tighter', 'Save');

  await expect(app.toast).toHaveText('Saved as a new photo');
  await expect(app.byId('name-input')).toHaveValue('');
  await expect(app.button('Remove Family')).toBeVisible();
  await app.tap('Back');
  await expect(app.count).toHaveText('2 photos');

  const copy = (await app.state()).photos.find(({ id }) => id !== 'p0');
  const { width, height } = await sharp(await bytesAt(copy.url)).metadata();
  expect([width, copy.takenAt]).toEqual([height, original.takenAt]);
  expect((await bytesAt(original.url)).equals(before)).toBe(true);
});

for (const [provider, name] of Object.entries({ dropbox: 'Dropbox', gdrive: 'Google Drive' })) {
  test.describe(name, () => {
    test.beforeEach(async ({ app }) => {
      await app.install(photosOf(3));
      await app.tap('Settings', 'Cloud Accounts');
      await app.signIn(`Connect ${name}`);
      await expect(app.text('Connected as owner@example.com')).toBeVisible();
      await app.tap('Back', 'Back');
    });

    test('an offline upload waits, and finishes after reconnecting', async ({ app }) => {
      await app.setPhone({ online: false });
      await app.tap('Select', 'Select all', 'Upload', name, '3 uploads left');
      await expect(app.text(`${name} · Queued`)).toHaveCount(3);

      await app.setPhone({ online: true });
      await expect(app.text(`${name} · Done`)).toHaveCount(3);
      const { photos, cloud } = await app.state();
      const contents = async (files) =>
        (await Promise.all(files.map(({ url }) => bytesAt(url)))).sort(Buffer.compare);
      expect(
        Buffer.concat(await contents(cloud[provider])).equals(
          Buffer.concat(await contents(photos)),
        ),
      ).toBe(true);
    });

    test('a revoked token fails the job and disconnects the account', async ({ app }) => {
      await app.control('POST', `cloud/${provider}`, { fault: 'revoke' });
      await app.select('p0');
      await app.tap('Upload', name, 'Settings', 'Upload Queue');
      await expect(app.text('Reconnect your account')).toBeVisible();
      await app.tap('Back', 'Cloud Accounts');
      await expect(app.button(`Connect ${name}`)).toBeVisible();
    });
  });
}

test('deletion outside the app drops the photo and its tag count', async ({ app, page }) => {
  await app.install(photosOf(3, () => ({ tags: ['Trip'] })));
  await page.goto('about:blank');
  await app.control('DELETE', 'photos/p1');
  await app.restart();
  await expect.poll(app.shownIds).toEqual(['p0', 'p2']);
  await app.sortBy('Tag A→Z');
  await expect(app.button('Trip, 2 photos')).toBeVisible();
});

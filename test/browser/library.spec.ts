import { makeLibrary } from '../support/makeLibrary';
import { expect, photosOf, test } from './support/fixtures';
import { pointIn } from './support/tagroll';

test('limited access shows the chosen photos, and labels return with theirs', async ({
  app,
  page,
}) => {
  await app.install(
    photosOf(3, (i) => ({ name: `Name ${i}` })),
    'undetermined',
  );
  await app.tap('Continue', 'Limit Access');
  await page.getByRole('checkbox', { name: 'p1.jpg' }).check();
  await app.tap('Done');
  await expect.poll(app.shownIds).toEqual(['p1']);

  await app.tap('Select more photos');
  await page.getByRole('checkbox', { name: 'p2.jpg' }).check();
  await app.tap('Done');
  await expect(app.cell('p2')).toHaveAccessibleName('Name 2, May 30, 2024');

  await app.cell('p2').click();
  await app.setPhone({ permission: 'denied' });
  await expect(page.getByRole('button')).toHaveText(['Open Settings']);
});

test('the sort order is remembered', async ({ app }) => {
  await app.install(photosOf(4, (i) => ({ name: [null, 'Plate 10', 'Plate 2', 'Élan'][i] })));
  await app.sortBy('Name A→Z');
  await expect.poll(app.shownIds).toEqual(['p3', 'p2', 'p1', 'p0']);
  await app.tap('Settings');
  await expect(app.button('Waiting labels')).toContainText('None');
  await app.restart();
  await expect.poll(app.shownIds).toEqual(['p3', 'p2', 'p1', 'p0']);
});

test('a search that finds nothing offers the nearest word, and searches are remembered', async ({
  app,
  page,
}) => {
  await app.install(photosOf(2, (i) => ({ name: i ? 'Passport' : null })));
  await app.search('pasport');
  await expect(app.text("No photos match 'pasport'")).toBeVisible();
  await app.tap('Search for “passport”');
  await expect.poll(app.shownIds).toEqual(['p1']);

  await app.byId('search-input').press('Enter');
  await app.tap('Clear text');
  await app.byId('search-input').click();
  await expect(app.button('passport')).toBeVisible();
  await app.tap('Clear recent searches');
  await expect(page.getByText('passport')).toBeHidden();
});

test('receipts from January to March 2024, not tagged Work, can be built, saved and reopened', async ({
  app,
}) => {
  const photo = (id, date, ...tags) => ({ id, takenAt: Date.parse(date), tags });
  await app.install([
    photo('december', '2023-12-31', 'Receipts'),
    photo('january', '2024-01-01', 'Receipts'),
    photo('lunch', '2024-02-10', 'Receipts', 'Work'),
    photo('walk', '2024-02-11'),
    photo('march', '2024-03-31', 'Receipts'),
    photo('april', '2024-04-01', 'Receipts'),
  ]);
  for (const [typed, chip] of [
    ['rec', 'Receipts, 5 photos'],
    ['jan-mar 2024', 'Jan 2024 – Mar 2024, 3 photos'],
    ['work', 'Not tagged Work, 2 photos'],
  ]) {
    await app.search(typed);
    await app.tap(chip);
  }
  await app.tap('Save search');
  await app.byId('name-input').fill('Private receipts');
  await app.tap('Save', 'View', 'Options for Receipts', 'Rename');
  await app.byId('name-input').fill('Bills');
  await app.tap('Save');
  await expect(app.toast).toContainText('Renamed');

  await app.restart();
  await app.sortBy('Tag A→Z');
  await app.tap('Private receipts, 2 photos');
  await expect.poll(app.shownIds).toEqual(['march', 'january']);
});

test('the scrubber reaches the far end in one drag, and says where it is', async ({ app }) => {
  const library = makeLibrary(3000).sort((a, b) => a.takenAt - b.takenAt);
  await app.install(library);
  const thumb = await pointIn(app.page.getByRole('slider'));
  const finger = await app.pointer('touch');
  await finger.down(thumb);
  await finger.move({ x: thumb.x, y: 843 });

  const month = new Date(library[0].takenAt).toLocaleString('en-US', {
    month: 'long',
    year: 'numeric',
  });
  await expect(app.byId('scrubber-label')).toHaveText(month);
  await expect(app.byId('scrub-preview').locator(`img[src*="/${library[0].id}/"]`)).toBeVisible();
  await finger.up();
  await expect(app.cell(library[0].id)).toBeInViewport();
  expect(await app.cells.count()).toBeLessThan(200);
});

test('an event is tagged in two taps, with photos left out and with undo', async ({ app }) => {
  const older = { id: 'older', takenAt: Date.parse('2015-03-14') };
  await app.install([...photosOf(13, (i) => ({ tags: i === 12 ? ['Lisbon'] : [] })), older]);
  await app.tap('Tidy up');
  await expect(app.text('Thu, May 30, 2024, 12 photos')).toBeVisible();
  await app.tap('Lisbon', 'Tag 12 photos');
  await expect(app.text('Sat, March 14, 2015, 1 photo')).toBeVisible();
  await expect(app.text('93% of your library is tagged')).toBeVisible();

  await app.tap('Undo');
  await app.cell('p3').click();
  await app.tap('Lisbon', 'Tag 11 photos');
  await expect(app.cell('older')).toBeVisible();
  await app.tap('Skip');
  await expect(app.text('2 photos have no tag')).toBeVisible();
});

test('a database that cannot be opened gets a screen that says so', async ({ app, page }) => {
  await app.install(photosOf(1));
  await page.goto(`${app.url}/stand-in.css`);
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const folder of root.values()) {
        for await (const file of folder.values()) {
          if ((await file.getFile()).size <= 4096) continue;
          const stream = await file.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position: 4096, data: 'not a database at all' });
          await stream.close();
        }
      }
    }),
  ).toPass();
  await page.goto(app.url);
  await app.tap('Try again');
  await expect(app.text('Tagroll could not open your labels')).toBeVisible();
});

test('an unexpected error gets a screen with a way back', async ({ app, page }) => {
  await app.install(photosOf(2));
  await page.evaluate('String.prototype.normalize = undefined');
  await app.search('é');
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.tap('Back to Library');
  await expect(app.count).toHaveText('2 photos');
});

test('the stand-in phone serves one tab, and only its own pages', async ({ app, context }) => {
  await app.install(photosOf(1));
  const second = await context.newPage();
  await second.goto(app.url);
  await expect(second.getByText('Tagroll is open in another tab.')).toBeVisible();
  const foreign = await fetch(`${app.url}/dev/state`, {
    headers: { Origin: 'http://example.test' },
  });
  expect(foreign.status).toBe(403);
});

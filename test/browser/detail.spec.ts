import { expect, photosOf, test } from './support/fixtures';

test('a typed name is saved to its own photo on swipe, back and backgrounding', async ({
  app,
  page,
}) => {
  await app.install(photosOf(4));
  await app.sortBy('Name A→Z');
  const name = app.byId('name-input');
  await app.cell('p1').click();
  await name.fill('Swiped');
  await app.swipeToNext();
  await expect(name).toHaveValue('');
  await name.fill('Went back');
  await page.goBack();

  await app.cell('p3').click();
  await name.fill('Backgrounded');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.waitForResponse((response) => response.request().method() === 'PATCH');

  await app.restart();
  for (const [id, label] of Object.entries({
    p0: 'Photo',
    p1: 'Swiped',
    p2: 'Went back',
    p3: 'Backgrounded',
  })) {
    await expect(app.cell(id)).toHaveAccessibleName(`${label}, May 30, 2024`);
  }
});

test('swiping stays within the results, past the edge of the pager’s slice', async ({ app }) => {
  await app.install(photosOf(80, (i) => ({ name: i % 2 ? null : `Even ${i}` })));
  await app.search('even');
  await expect(app.count).toHaveText('40 photos');
  await app.cell('p0').click();
  for (let i = 2; i <= 64; i += 2) {
    await app.swipeToNext();
    await expect(app.byId('name-input')).toHaveValue(`Even ${i}`);
  }
  await expect(app.page.getByRole('img', { name: /^Even 64,/ })).toBeInViewport();
});

test('the picture matches its fields after a swipe, a step back and a turn of the screen', async ({
  app,
  page,
}) => {
  await app.install(photosOf(6, (i) => ({ name: `Name ${i}` })));
  async function expectShown(name) {
    await expect(app.byId('name-input')).toHaveValue(name);
    await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.9 });
  }

  await app.cell('p3').click();
  await app.swipeToNext();
  await expectShown('Name 4');
  await app.tap('Previous photo');
  await expectShown('Name 3');
  await app.swipeToNext();
  await expectShown('Name 4');
  await page.setViewportSize({ width: 844, height: 600 });
  await expectShown('Name 4');
});

test('a double tap zooms in', async ({ app, page }) => {
  await app.install(photosOf(1));
  await app.cell('p0').click();
  const picture = page.getByRole('img', { name: /^Photo,/ });
  await picture.waitFor();
  await app.byId('pager').dblclick();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(1000);
});

test('going back keeps the grid’s place', async ({ app, page }) => {
  await app.install(photosOf(400));
  await expect(app.count).toHaveText('400 photos');
  await app.byId('grid').evaluate((grid) => (grid.scrollTop = 4800));
  // react-native-web reports a scroll's end 100 ms late, and a grid hidden by then reports 0.
  await page.waitForTimeout(400);
  await app.cell('p205').click();
  await app.byId('name-input').fill('Here');
  await app.tap('Back');
  await expect(app.cell('p205')).toHaveAccessibleName(/^Here/);
  await expect(app.cell('p205')).toBeInViewport();
});

test('tags are split, completed and limited, and bad text is kept with the reason', async ({
  app,
}) => {
  await app.install(photosOf(2, (i) => ({ tags: i ? ['Beach', 'Garden'] : [] })));
  await app.cell('p0').click();
  const [name, tag] = [app.byId('name-input'), app.byId('tag-input')];
  const chips = app.button(/^Remove /);

  await tag.pressSequentially('beach, family\n');
  await tag.fill('gar');
  await app.tap('Garden');
  await expect(chips).toContainText(['Beach', 'family', 'Garden']);

  await tag.fill('x'.repeat(31));
  await expect(app.text('A tag can have at most 30 characters.')).toBeVisible();
  await tag.fill('four, five, six');
  await expect(app.text('A photo can have at most 5 tags.')).toBeVisible();
  await expect(tag).toHaveValue('six');

  await name.fill('y'.repeat(61));
  await app.tap('Back');
  await expect(app.toast).toContainText('A name can have at most 60 characters.');
  await app.cell('p0').click();
  await expect(name).toHaveValue('y'.repeat(61));
  await expect(chips).toHaveCount(5);
});

test('Delete goes through the system, and a refusal changes nothing', async ({ app, page }) => {
  await app.install(photosOf(2, () => ({ tags: ['Trip'] })));
  await app.cell('p0').click();
  await app.tap('Delete', "Don't Allow");
  await expect(app.button('Remove Trip')).toBeVisible();
  expect((await app.state()).photos).toHaveLength(2);

  await app.tap('Back');
  await app.cell('p0').click();
  await app.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(app.shownIds).toEqual(['p1']);
});

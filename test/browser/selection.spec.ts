import { expect, photosOf, test } from './support/fixtures';
import { pointIn } from './support/tagroll';

const centres = (app, ...cells) => Promise.all(cells.map((i) => pointIn(app.cell(`p${i}`))));
const counter = (app) => app.byId('selection-count');

test('dragging back deselects, and leaves earlier selections alone', async ({ app }) => {
  await app.install(photosOf(12));
  await app.select('p2', 'p5', 'p6', 'p6');
  await app.drag('touch', ...(await centres(app, 0, 3, 1)));
  await expect(counter(app)).toHaveText('4');
  await expect(app.cell('p2')).toBeChecked();
  await expect(app.cell('p3')).not.toBeChecked();
});

for (const kind of ['mouse', 'touch']) {
  test(`a long press by ${kind} selects, also downwards, and back leaves`, async ({
    app,
    page,
  }) => {
    await app.install(photosOf(100));
    const [first, below, apart] = await centres(app, 1, 9, 3);
    const finger = await app.pointer(kind);
    await finger.down(first);
    await expect(counter(app)).toHaveText('1');
    await finger.move(below);
    await finger.up();
    await finger.down(apart);
    await expect(counter(app)).toHaveText('4');
    await finger.up();

    await app.tap('Tag');
    await expect(app.text('Tag 4 photos')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.button('Cancel')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.button('Select')).toBeVisible();
  });

  test(`a drag by ${kind} that scrolls through 500 rows loses no cell`, async ({ app }) => {
    await app.install(photosOf(2020));
    await expect(app.count).toHaveText('2,020 photos');
    await app.select();
    const [first, last] = await centres(app, 0, 3);
    const finger = await app.pointer(kind);
    await finger.down(first);
    await finger.move(last);
    await finger.move({ x: last.x, y: 790 });

    // The first row, one cell in each row on the way to the edge, and every row from there on.
    const rowsPassed = Math.round((790 - last.y) / 97.5) - 1;
    await expect(counter(app)).toHaveText((2020 - 3 * rowsPassed).toLocaleString('en'), {
      timeout: 90_000,
    });
    await finger.up();
    await expect(app.cell('p2019')).toBeChecked();
  });
}

test('a drag that starts vertically scrolls', async ({ app }) => {
  await app.install(photosOf(200));
  await app.select();
  await app.drag('touch', ...(await centres(app, 13, 1)));
  await expect(app.cell('p0')).not.toBeInViewport();
  await expect(counter(app)).toHaveText('0');
});

test('headings select their group, a photo counts once, and hidden photos are spared', async ({
  app,
  page,
}) => {
  await app.install(photosOf(4, (i) => ({ tags: [['Cat'], ['Cat', 'Dog'], ['Dog'], []][i] })));
  await app.sortBy('Tag A→Z');
  await app.tap('Back', 'Select');
  await expect.poll(app.shownIds).toEqual(['p0', 'p1', 'p1', 'p2', 'p3']);
  for (const name of ['All of Cat', 'All of Dog'])
    await page.getByRole('checkbox', { name }).click();
  await expect(counter(app)).toHaveText('3');

  await app.search('dog');
  await expect(counter(app)).toHaveText('2');
  await app.tap('Delete');
  await page
    .getByRole('dialog', { name: /delete 2 photos/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(app.toast).toHaveText('Deleted 2 photos');
  expect((await app.state()).photos.map(({ id }) => id)).toEqual(['p0', 'p3']);
});

test('bulk naming numbers in date order, tags can be removed, and both can be undone', async ({
  app,
  page,
}) => {
  await app.install(photosOf(3, (i) => ({ tags: i ? ['Old'] : [] })));
  await app.tap('Select', 'Select all', 'Name');
  await app.byId('name-input').fill('Oak St');
  await page.getByRole('switch').click();
  await app.tap('Apply');
  await expect(app.cell('p2')).toHaveAccessibleName(/^Oak St 01, Old/);
  await app.tap('Undo', 'Select', 'Select all', 'Tag', 'Remove Old from 2 photos', 'Apply');
  await expect(app.cell('p2')).toHaveAccessibleName(/^Photo, May/);
  await app.tap('Undo');
  await expect(app.cell('p2')).toHaveAccessibleName(/^Photo, Old/);
});

test('tags open as albums, and can be filtered, renamed, merged and deleted', async ({
  app,
  page,
}) => {
  await app.install(
    photosOf(3, (i) => ({ tags: [['beach'], ['beach', 'Seaside'], ['Seaside']][i] })),
  );
  await app.sortBy('Tag A→Z');
  async function rename(from, to) {
    await app.tap(`Options for ${from}`, 'Rename');
    await app.byId('name-input').fill(to);
    await app.tap('Save');
  }

  await rename('beach', 'Beach');
  await rename('Seaside', 'BEACH');
  await app.tap('Merge', 'Beach, 3 photos');
  await expect(app.count).toHaveText('3 photos');
  await app.tap('Undo');
  await expect.poll(app.shownIds).toEqual(['p0', 'p1']);

  await app.tap('Back', 'Options for Beach', 'Delete');
  await expect(app.text('Delete “Beach”?')).toBeVisible();
  await app.tap('Delete');
  await page.getByRole('textbox', { name: 'Filter tags' }).fill('bea');
  await expect(app.text("No tags match 'bea'")).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/photos$/)).toHaveAccessibleName('Beach, 2 photos');
});

import { expect, photosOf, test } from './support/fixtures';
import { bytesAt } from './support/tagroll';

async function importFile(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Import labels'),
  ]);
  await chooser.setFiles({ name: 'labels.json', mimeType: 'application/json', buffer });
}

test('labels follow their photos when every id points at another one', async ({ app }) => {
  await app.install(photosOf(8, (i) => ({ name: `p${i}.jpg`, tags: [`Tag ${i}`] })));
  await app.control('POST', 'renumber');
  for (const { id, filename } of (await app.state()).photos) {
    await expect(app.cell(id)).toHaveAccessibleName(
      `${filename}, Tag ${filename[1]}, May 30, 2024`,
    );
  }
});

test('an exported file imports on a new phone, where twins wait for the owner’s pick', async ({
  app,
}) => {
  await app.install(photosOf(3, (i) => ({ name: `Name ${i}`, tags: ['Trip'] })));
  await app.tap('Settings', 'Export labels', 'Send');
  await expect.poll(async () => (await app.state()).outbox).toHaveLength(1);
  const file = await bytesAt((await app.state()).outbox[0].files[0].url);

  const [first, second, third] = photosOf(3).map(({ id, takenAt }) => ({
    id: `new-${id}`,
    filename: `${id}.jpg`,
    takenAt,
  }));
  await app.install([first, { ...second, name: 'Mine' }, third, { ...third, id: 'twin' }]);
  await app.tap('Settings');
  await importFile(app, file.subarray(0, 200));
  await expect(app.toast).toContainText('This backup is cut off');

  await importFile(app, file);
  await expect(app.page.getByRole('dialog')).toContainText(
    /Photos matched2Waiting for their photos1.*Name conflicts1/,
  );
  await app.tap('Import', 'Waiting labels', /^Candidate 2/, 'Give it the labels');
  await expect(app.text('No labels are waiting')).toBeVisible();
  await app.tap('Back', 'Back');

  for (const [id, labels] of Object.entries({
    'new-p0': 'Name 0, Trip',
    'new-p1': 'Mine, Trip',
    'new-p2': 'Photo',
    twin: 'Name 2, Trip',
  })) {
    await expect(app.cell(id)).toHaveAccessibleName(`${labels}, May 30, 2024`);
  }
});

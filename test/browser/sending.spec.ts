import { expect, photosOf, test } from './support/fixtures';

const outbox = async (app) =>
  (await app.state()).outbox.map(({ kind, files }) => [kind, ...files.map(({ name }) => name)]);
const uploaded = async (app) => (await app.state()).cloud.dropbox.map(({ path }) => path);

test('Share, Message, Email and iCloud hand over well-named files', async ({ app }) => {
  await app.install(photosOf(2, () => ({ name: 'Roof 1/2' })));
  await app.tap(
    'Select',
    'Select all',
    'Share',
    'Send',
    'Message',
    'Send',
    'Email',
    'Send',
    'Upload',
    'iCloud',
    'Send',
  );

  const [byDate, byName] = [
    ['2024-05-30 11.59.50.jpg', '2024-05-30 12.00.00.jpg'],
    ['Roof 1-2.jpg', 'Roof 1-2 (1).jpg'],
  ];
  await expect
    .poll(() => outbox(app))
    .toEqual([
      ['share', ...byDate],
      ['share', ...byDate],
      ['email', ...byName],
      ['files', ...byName],
    ]);
  await expect(app.toast).toHaveText('Saved to Files');

  await app.setPhone({ mailAccount: false });
  await app.cell('p0').click();
  await expect(app.text('iCloud · Saved to Files')).toBeVisible();
  await app.tap('Email');
  await expect(app.toast).toContainText('Set up a mail account on this device');
});

test('preparing many photos shows progress, and can be cancelled', async ({ app, page }) => {
  await app.install(photosOf(500));
  await expect(app.count).toHaveText('500 photos');
  await app.tap('Select', 'Select all', 'Share');
  const sheet = page.getByRole('dialog', { name: 'Preparing photos' });
  await expect(sheet).toContainText(/\d+ of 500/);
  await app.tap('Cancel');
  await expect(sheet).toBeHidden();
  await expect
    .poll(() => app.control('GET', 'file-info?uri=/dev/files/cache/outgoing'))
    .toMatchObject({ entries: [] });
  expect(await outbox(app)).toEqual([]);
});

test('uploads go to the chosen folder once, and their status outlives the queue', async ({
  app,
}) => {
  await app.install(photosOf(2, (i) => ({ name: i ? 'Two' : 'One' })));
  await app.tap('Settings', 'Cloud Accounts', 'Upload folder');
  await app.byId('name-input').fill('Jobs: 2024');
  await app.tap('Save');
  await expect(app.text(/A folder name cannot contain/)).toBeVisible();
  await app.byId('name-input').fill('Jobs\\2024/');
  await app.tap('Save', 'Back', 'Back');

  await app.cell('p0').click();
  await app.tap('Upload');
  await app.signIn('Dropbox');
  await app.tap('View', 'Clear finished');
  await expect(app.text('No uploads')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Dropbox · Uploaded')).toBeVisible();

  await app.tap('Back');
  await app.search('not up');
  await expect(app.button('Not uploaded, 1 photo')).toBeVisible();
  await app.tap('Clear text', 'Select', 'Select all', 'Upload', 'Dropbox');
  await expect(app.toast).toContainText('Queued 1 photo for Dropbox; 1 already uploaded');
  await app.tap('Send again', 'View');
  await expect(app.text('Dropbox · Done')).toHaveCount(2);
  expect(await uploaded(app)).toEqual(['/Jobs/2024/One.jpg', '/Jobs/2024/Two.jpg']);
});

test('a large batch on mobile data asks first, survives a restart and can be cancelled', async ({
  app,
  page,
}) => {
  await app.install(photosOf(300, (i) => ({ name: `Photo ${i}` })));
  await app.setPhone({ wifi: false });
  await app.tap('Select', 'Select all', 'Upload');
  await app.signIn('Dropbox');
  await app.tap('Wait for Wi-Fi');
  await expect(app.toast).toContainText('Queued 300 photos');

  await app.restart();
  await app.tap('300 uploads left');
  await expect(app.text(/Waiting for Wi-Fi/)).toBeVisible();
  await expect(app.text('Photo 299.jpg')).toBeVisible();
  await app.byId('upload-queue').evaluate((list) => (list.scrollTop = 1e6));
  await expect(app.text('Photo 0.jpg')).toBeVisible();

  await app.tap('Cancel all');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel all' }).click();
  await expect(app.text('No uploads')).toBeVisible();
  expect(await uploaded(app)).toEqual([]);
});

import { pointIn, type Tagroll } from './tagroll';

/** Walks through every screen and sheet on the demo library, and stops to show each. */
export async function tour(app: Tagroll, show: (name: string) => Promise<void>) {
  async function at(name: string, text: string | RegExp) {
    await app.text(text).first().waitFor();
    await show(name);
  }
  const back = (times = 1) => app.tap(...Array<string>(times).fill('Back'));

  await app.install(undefined, 'undetermined');
  await at('welcome', 'Continue');
  await app.tap('Continue', "Don't Allow");
  await at('denied', 'Open Settings');
  await app.setPhone({ permission: 'granted' });
  await at('library', '55 photos');

  await app.byId('search-input').click();
  await at('search-empty', 'Dates work too');
  await app.search('ice');
  await at('search', '6 photos');
  await app.search('pufin');
  await at('no-match', 'No photos match');
  await app.tap('Clear text');

  await app.cell('IMG_4114').click();
  await at('detail', 'Message');
  await app.tap('Edit');
  await at('crop', '16:9');
  await app.tap('4:3', 'Draw');
  const picture = app.page.getByRole('img', { name: 'The photo with your edits' });
  await app.drag(
    'mouse',
    await pointIn(picture, 0.1, 0.5),
    await pointIn(picture, 0.16, 0.62),
    await pointIn(picture, 0.27, 0.36),
  );
  await at('draw', 'Thick');
  await app.tap('Frame', 'Film');
  await at('frame', 'Gallery');
  await app.tap('Adjust');
  await at('adjust', 'Contrast');
  await app.tap('Cancel');
  await at('discard', 'Discard your changes?');
  await app.tap('Discard', 'Upload');
  await at('upload', 'Google Drive');
  await app.signIn('Dropbox');
  await at('uploaded', 'Dropbox · Uploaded');
  await back();

  await app.select('IMG_4147', 'IMG_4143', 'IMG_4107', 'IMG_4102', 'IMG_4120');
  await at('selection', 'Select all');
  await app.tap('Tag');
  await at('tag-sheet', 'Already on these photos');
  await app.tap('Close', 'Name');
  await at('name-sheet', 'Number them in date order');
  await app.control('POST', 'cloud/dropbox', { fault: 'full' });
  await app.tap('Close', 'Upload', 'Dropbox', 'View');
  await at('queue', 'Your cloud storage is full');
  await back();

  await app.tap('Tidy up');
  await at('tidy', 'Skip');
  await back();
  await app.tap(/^Sort: /);
  await at('sort', 'Name A→Z');
  await app.tap('Tag A→Z');
  await at('tags', 'Camping');
  await app.tap(/^Beach, /);
  await at('album', 'August 2025');
  await back(2);
  await at('by-tag', 'All tags');

  await app.tap('Camera');
  await app.button('Shutter').click({ trial: true });
  await show('camera');
  await app.tap('Shutter');
  await at('still', 'Retake');
  await app.tap('Use Photo');
  await at('name-and-tag', 'Name & Tag');
  await app.tap('Skip');
  await back();

  await app.setPhone({ permission: 'limited', limitedTo: [] });
  await at('limited', 'No photos yet');
  await app.tap('Settings');
  await at('settings', 'missing photos');
  await app.tap('Cloud Accounts');
  await at('cloud', 'Upload folder');
  await back();
  await app.tap('Waiting labels');
  await at('waiting', 'Deer at the trailhead');
}

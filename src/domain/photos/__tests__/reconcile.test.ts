import { assetOf } from '../../../../test/support/memoryPhone';
import { newPhoto, reconcile } from '../reconcile';

const [a, b, c] = [1, 2, 3].map((id) => assetOf(id));
const at = (asset, assetId) => ({ ...asset, assetId });

/** Each known photo's key is its first asset id. */
function outcome(before, after, state = 'present') {
  const known = before.map((asset) => ({ ...newPhoto(asset, Number(asset.assetId), 0), state }));
  const { departed, returned, contested, fresh } = reconcile(after, known, 0);
  return {
    moved: Object.fromEntries(returned.map(({ key, assetId }) => [key, assetId])),
    waiting: departed.filter((key) => !returned.some((photo) => photo.key === key)),
    new: [...contested, ...fresh].map(({ assetId }) => assetId),
  };
}

const NOTHING = { moved: {}, waiting: [], new: [] };

test.each([
  ['nothing changed', [a, b], [b, a], {}],
  ['ids were traded', [a, b], [at(a, '2'), at(b, '1')], { moved: { 1: '2', 2: '1' } }],
  ['a photo was cropped in place', [a, b], [{ ...a, width: 9 }, b], { moved: { 1: '1' } }],
  ['a photo was renamed', [a], [{ ...a, filename: 'x.jpg' }], { moved: { 1: '1' } }],
  ['an id passed to a stranger', [a], [at(c, '1')], { waiting: [1], new: ['1'] }],
  ['a twin was there all along', [a, at(a, '2')], [at(a, '2')], { waiting: [1] }],
  ['two new twins could be it', [a], [at(a, '8'), at(a, '9')], { waiting: [1], new: ['8', '9'] }],
  [
    'one new photo could be either twin',
    [a, at(a, '2')],
    [at(a, '9')],
    { waiting: [1, 2], new: ['9'] },
  ],
  [
    'only a shared name is unchanged',
    [a, { ...b, filename: a.filename }],
    [
      { ...a, creationTime: 5 },
      { ...b, filename: a.filename },
    ],
    { waiting: [1], new: ['1'] },
  ],
  [
    'a look-alike has the id while ids are reused',
    [a, b, c],
    [{ ...a, width: 9 }, at(b, '3'), at(c, '2')],
    { moved: { 2: '3', 3: '2' }, waiting: [1], new: ['1'] },
  ],
])('when %s', (_, before, after, expected) => {
  expect(outcome(before, after)).toEqual({ ...NOTHING, ...expected });
});

test('only a photo from a backup is compared loosely', () => {
  const onAndroid = {
    ...at(a, '9'),
    filename: '1.HEIC',
    creationTime: a.creationTime + 600,
    width: a.height,
    height: a.width,
  };
  expect(outcome([a], [onAndroid], 'imported').moved).toEqual({ 1: '9' });
  expect(outcome([a], [onAndroid], 'waiting').moved).toEqual({});
});

test('an id and a file name from a backup do not make another photo the same one', () => {
  const namesake = { ...a, creationTime: b.creationTime };
  expect(outcome([a], [namesake], 'imported')).toEqual({ ...NOTHING, new: ['1'] });
});

test('a photo keeps its calendar day under a new id, and takes a date that the owner corrected', () => {
  const known = [{ ...newPhoto(a, 1, 0), day: 20191231, state: 'present' }];
  expect(reconcile([at(a, '9')], known, 0).returned[0].day).toBe(20191231);
  expect(reconcile([{ ...a, creationTime: Date.UTC(1999, 4, 5) }], known, 0).returned[0].day).toBe(
    19990505,
  );
});

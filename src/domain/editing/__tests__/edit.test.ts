import fc from 'fast-check';
import { createEditorStore } from '../../../store/editorStore';
import { dragCrop, scaleCrop, shapeCrop } from '../crop';
import { changesPhoto, flipped, rotated, unedited } from '../edit';
import { Placement } from '../placement';
import { flatteningScale, tileRects } from '../tiles';

const photo = { width: 4033, height: 3023 };
const side = fc.constantFrom(-1, 0, 1);
const distance = fc.integer({ min: -6000, max: 6000 }).map((value) => value * 0.77);
const change = fc.oneof(
  fc.constantFrom(rotated, flipped),
  fc
    .constantFrom('free', 'square', 'standard', 'wide')
    .map((shape) => (edit) => shapeCrop(edit, photo, shape)),
  fc.constantFrom(0.1, 0.9, 3).map((factor) => (edit) => scaleCrop(edit, photo, factor)),
  fc.tuple(side, side, distance, distance).map(
    ([x, y, dx, dy]) =>
      (edit) =>
        dragCrop(edit, photo, { x, y }, { x: dx, y: dy }),
  ),
);
const edits = fc
  .array(change)
  .map((changes) => changes.reduce((edit, apply) => apply(edit), unedited(photo)));
const placed = (edit) => new Placement(edit.crop, edit);

test('a crop stays inside the photo, in whole pixels and in its shape', () => {
  fc.assert(
    fc.property(edits, ({ crop: { x, y, width, height }, cropShape }) => {
      expect(
        [x, y, width - 1, height - 1, photo.width - x - width, photo.height - y - height].every(
          (n) => Number.isInteger(n) && n >= 0,
        ),
      ).toBe(true);
      const ratio = Math.max(width, height) / Math.min(width, height);
      expect(ratio).toBeCloseTo(
        { free: ratio, square: 1, standard: 4 / 3, wide: 16 / 9 }[cropShape],
        1,
      );
    }),
    { numRuns: 1000 },
  );
});

test('Rotate and Flip act on what is shown, whatever came before', () => {
  fc.assert(
    fc.property(edits, fc.record({ x: fc.nat(4000), y: fc.nat(3000) }), (edit, point) => {
      const before = placed(edit);
      const { x, y } = before.toShown(point);
      const near = (expected) => ({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
      expect(before.toPhoto({ x, y })).toEqual(near(point));
      expect(placed(rotated(edit)).toShown(point)).toEqual(near({ x: before.height - y, y: x }));
      expect(placed(flipped(edit)).toShown(point)).toEqual(near({ x: before.width - x, y }));
    }),
  );
});

test('tiles cover a crop exactly, and none is too large for Android', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9000 }), (width) => {
      const tiles = tileRects({ x: 5, y: 0, width, height: 10 });
      expect([tiles[0].x, tiles.at(-1).x + tiles.at(-1).width]).toEqual([5, 5 + width]);
      expect(
        tiles.every(
          (tile, i) =>
            tile.width <= 2048 && (i === 0 || tile.x < tiles[i - 1].x + tiles[i - 1].width),
        ),
      ).toBe(true);
    }),
  );
  expect(flatteningScale({ width: 5712, height: 4284 })).toBe(1);
  expect(flatteningScale({ width: 10_000, height: 10_000 })).toBe(0.5);
});

test('one history spans all tools, and a new step drops what was undone', () => {
  const editor = createEditorStore(photo);
  editor.commit(rotated);
  editor.preview((edit) => ({ ...edit, brightness: 0.1 }));
  editor.commit((edit) => ({ ...edit, brightness: 0.2 }));
  editor.undo();
  editor.undo();
  expect(changesPhoto(editor.getState().edit, photo)).toBe(false);
  editor.redo();
  editor.commit(rotated);
  editor.redo();
  expect(editor.getState().edit).toMatchObject({ quarterTurns: 2, brightness: 0 });
});

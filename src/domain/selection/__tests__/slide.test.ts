import fc from 'fast-check';
import { range } from '../../collections';
import { GridLayout, HEADING_HEIGHT } from '../gridLayout';
import { Slide } from '../slide';

const centre = (cell) => ({
  x: (cell % 4) * 100 + 50,
  y: HEADING_HEIGHT + Math.floor(cell / 4) * 100 + 50,
});

function slideFrom(start, { selected = [], keyAt = (cell) => cell } = {}) {
  const selection = new Set(selected);
  const slide = new Slide(
    new GridLayout([4000], 400),
    { keyAt },
    (key) => selection.has(key),
    centre(start),
  );
  const follow =
    (method) =>
    (...cells) => {
      for (const { add, remove } of cells.map((cell) => slide[method](centre(cell)))) {
        remove.forEach((key) => selection.delete(key));
        add.forEach((key) => selection.add(key));
      }
      return [...selection].sort((a, b) => a - b);
    };
  return { move: follow('moveTo'), scroll: follow('scrollTo') };
}

test('a fast zigzag selects every cell it passes, and going back deselects', () => {
  const { move } = slideFrom(0);
  expect(move(3, 7, 4, 8, 11)).toEqual(range(0, 12));
  expect(move(8, 4, 6)).toEqual([0, 1, 2, 3, 6, 7]);
});

test('crossing or grazing the trail loses nothing', () => {
  expect(slideFrom(0).move(3, 7, 6, 2, 6, 4, 0)).toEqual(range(0, 8));
});

test('going back leaves earlier selections, and a photo that another cell still holds', () => {
  expect(slideFrom(0, { selected: [2, 9] }).move(3, 0)).toEqual([0, 2, 9]);
  expect(slideFrom(0, { keyAt: (cell) => cell % 2 }).move(3, 1)).toEqual([0, 1]);
});

test('scrolling takes in whole rows, and gives them back', () => {
  const { move, scroll } = slideFrom(1);
  move(5);
  expect(scroll(9, 2001)).toEqual([1, ...range(4, 2004)]);
  expect(scroll(9)).toEqual([1, ...range(4, 12)]);
});

test('one move touches the cells that many small ones do, across headings and short rows', () => {
  const point = fc
    .record({ x: fc.integer({ min: -20, max: 420 }), y: fc.integer({ min: -50, max: 1500 }) })
    .map(({ x, y }) => ({ x: x + 0.31, y: y + 0.17 }));
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 11 }), { minLength: 1 }),
      point,
      point,
      (sizes, from, to) => {
        const layout = new GridLayout(sizes, 390);
        const sampled = range(0, 501).map((i) =>
          layout.cellAt({
            x: from.x + ((to.x - from.x) * i) / 500,
            y: from.y + ((to.y - from.y) * i) / 500,
          }),
        );
        const expected = [...new Set(sampled)].filter((cell) => cell !== undefined);
        const cells = layout.cellsAlong(from, to);
        expect(cells.filter((cell) => expected.includes(cell))).toEqual(expected);
        // Sampling can miss a clipped corner at each of the three column lines.
        expect(cells.length - expected.length).toBeLessThanOrEqual(3);
      },
    ),
  );
});

import fc from 'fast-check';
import {
  admitTags,
  nameProblem,
  numberedName,
  parseName,
  parseTag,
  splitTags,
  splitTyping,
  tagProblem,
} from '../rules';

test('lengths count code points, after trimming and composing', () => {
  expect(nameProblem(` ${'🐶'.repeat(60)} `)).toBeNull();
  expect(nameProblem('a'.repeat(61))).toBe('nameTooLong');
  expect(parseTag('e\u0301'.repeat(30))).toBe('é'.repeat(30));
  expect(['a'.repeat(31), ' ', 'a,b'].map(tagProblem)).toEqual([
    'tagTooLong',
    'tagEmpty',
    'tagHasComma',
  ]);
  expect(parseName(' \u00a0\n')).toBeNull();
});

test('commas and line breaks separate tags', () => {
  expect(splitTags('beach, family,,Beach\r\n海、山 ')).toEqual(['beach', 'family', '海', '山']);
  expect(splitTyping('beach, new ')).toEqual({ finished: ['beach'], unfinished: 'new ' });
});

test('a photo takes the tags that fit, and the rest come back with the reason', () => {
  expect(admitTags(['a', 'b', 'c', 'd'], ['A', 'e', 'f'])).toEqual({
    admitted: ['e'],
    refused: ['f'],
    problem: 'tagLimit',
  });
});

test('numbers are as wide as the last one, and at least two digits', () => {
  expect([numberedName('Oak St', 1, 9), numberedName('Oak St', 7, 120)]).toEqual([
    'Oak St 01',
    'Oak St 007',
  ]);
});

test('parsing is stable, and gives text that survives UTF-8', () => {
  const anyText = fc
    .array(fc.oneof(fc.nat(0xffff), fc.nat(0x40)), { maxLength: 15 })
    .map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyText, (text) => {
      const name = parseName(text) ?? '';
      expect(parseName(name) ?? '').toBe(name);
      expect(Buffer.from(name).toString()).toBe(name);
    }),
    { numRuns: 2000 },
  );
});

import fc from 'fast-check';
import { createUniqueNamer, jpegName, parseFolder, safeName } from '../fileNames';

test('any text gives a name that is one harmless path segment, and stays as it is after that', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a/\\.:*?"<>| ~\0\n写\u202e') }), (text) => {
      expect(jpegName(text, 0)).toMatch(/^[^ .~/\\:*?"<>|\0\n][^/\\:*?"<>|\0\n\u202e]*\.jpg$/);
      expect(safeName(safeName(text))).toBe(safeName(text));
    }),
    { numRuns: 1000 },
  );
});

test('names in one batch differ, whatever their case', () => {
  expect(['a (1).jpg', 'a.jpg', 'A.jpg', 'a.jpg'].map(createUniqueNamer())).toEqual([
    'a (1).jpg',
    'a.jpg',
    'A (2).jpg',
    'a (3).jpg',
  ]);
});

test('folders are read as people type them', () => {
  expect([' Photos ', '\\Photos\\2024\\', '//a / b', ''].map(parseFolder)).toEqual([
    '/Photos',
    '/Photos/2024',
    '/a/b',
    '/',
  ]);
  expect(() => parseFolder('C:\\Photos')).toThrow('folderInvalid');
  expect(() => parseFolder('/a/../b')).toThrow('folderInvalid');
  expect(() => parseFolder('a'.repeat(180))).toThrow('folderTooLong');
});

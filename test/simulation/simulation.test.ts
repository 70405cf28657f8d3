import { range } from '../../src/domain/collections';
import { liveThroughHistory } from './history';

test('no label is lost or misplaced in 100 random histories', async () => {
  let labelled = 0;
  for (const seed of range(1, 101)) labelled += await liveThroughHistory(seed);
  expect(labelled).toBeGreaterThan(300);
});

import { liveThroughHistory } from './history';

async function run(histories = 10_000, firstSeed = 1) {
  let labelled = 0;
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    labelled += await liveThroughHistory(seed).catch((cause) => {
      throw new Error(`History ${seed} failed`, { cause });
    });
    // Native memory is freed only between turns of the event loop.
    await new Promise(setImmediate);
  }
  console.log(`${histories} histories, ${labelled} labelled photos: no label lost or misplaced.`);
}

void run(...process.argv.slice(2).map(Number));

import { runOnHermes } from '../benchmark/runOnHermes';
import { runCommand } from '../runCommand';
import { produceRecords } from './produceRecords';

const RUNS: Parameters<typeof produceRecords>[] = [
  ['fire', '9007199254740993', 900],
  ['leafcutter', '-5', 900],
  ['carpenter', '2027', 300],
];
const EXCERPT_LENGTH = 80;

function describeFirstDifference(nodeText: string, hermesText: string): string {
  let index = 0;
  while (nodeText[index] === hermesText[index]) index++;
  const getExcerpt = (text: string): string => text.slice(Math.max(0, index - EXCERPT_LENGTH), index + EXCERPT_LENGTH);
  return `at character ${index}: Node has "${getExcerpt(nodeText)}", Hermes has "${getExcerpt(hermesText)}"`;
}

runCommand(async () => {
  for (const run of RUNS) {
    const nodeText = `${produceRecords(...run)}\n`;
    const hermesText = await runOnHermes(`
      import { produceRecords } from '../engineComparison/produceRecords';
      print(produceRecords.apply(null, ${JSON.stringify(run)}));
    `);
    if (hermesText !== nodeText)
      throw new Error(`Run ${run.join(' ')} differs ${describeFirstDifference(nodeText, hermesText)}`);
    console.log(`${run.join(' ')}: ${Buffer.byteLength(nodeText)} bytes, identical on Node and Hermes`);
  }
});

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';
import { readScenarioJson } from './scenarioCache';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../public/scenarios');
const DEFAULT_NAMES = ['founding', 'growing', 'full', 'island', 'winter', 'storm', 'corrupt-save'];

// Writes the scenarios named on the command line, or the default ones, where the dev server serves them.
runCommand(async () => {
  const requestedNames = process.argv.slice(2);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  console.log('Preparing the sample colonies');
  for (const name of requestedNames.length > 0 ? requestedNames : DEFAULT_NAMES) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), readScenarioJson(name));
  }
});

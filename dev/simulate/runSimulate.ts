import { runCommand } from '../runCommand';
import { simulateColony } from './simulateColony';
import { parseSimulateOptions } from './simulateOptions';

// A reader such as `head` may close the pipe before the last row.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

runCommand(async () => {
  process.stdout.write(await simulateColony(parseSimulateOptions(process.argv.slice(2))));
});

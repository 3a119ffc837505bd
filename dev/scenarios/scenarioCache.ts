import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Colony } from '../../src/types/colony';
import { SCENARIO_BUILDERS } from './scenarioDefinitions';
import { parseScenario, serializeScenario } from './scenarioFormat';

const CACHE_DIRECTORY = path.resolve(__dirname, '../.cache/scenarios');
const SOURCE_DIRECTORIES = [path.resolve(__dirname, '../../src/utils/simulation'), __dirname];
const MATH_PATH = path.resolve(__dirname, '../../src/utils/math.ts');

function hashSources(): string {
  const hash = createHash('sha1').update(readFileSync(MATH_PATH));
  for (const directory of SOURCE_DIRECTORIES) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
      name.endsWith('.ts'),
    );
    fileNames.sort().forEach((fileName) => hash.update(readFileSync(path.join(directory, fileName))));
  }
  return hash.digest('hex');
}

const SOURCE_HASH = hashSources();

/** Returns the scenario's JSON. The simulation produces it once for each version of its source. */
export function readScenarioJson(name: string): string {
  const buildScenario = SCENARIO_BUILDERS[name];
  if (!buildScenario)
    throw new Error(`Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIO_BUILDERS).join(', ')}`);

  // A cache file is the hash of the source that produced it, a line break, and the JSON.
  const cachePath = path.join(CACHE_DIRECTORY, `${name}.txt`);
  const [cachedHash, cachedJson] = existsSync(cachePath) ? readFileSync(cachePath, 'utf8').split('\n') : [];
  if (cachedHash === SOURCE_HASH) return cachedJson;

  const json = serializeScenario({ ...buildScenario(loadScenario), id: `scenario-${name}` });
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, `${SOURCE_HASH}\n${json}`);
  renameSync(temporaryPath, cachePath);
  return json;
}

function loadScenario(name: string): Colony {
  return parseScenario(readScenarioJson(name));
}

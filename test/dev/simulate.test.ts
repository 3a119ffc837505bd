import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { simulateColony } from '../../dev/simulate/simulateColony';
import { parseSimulateOptions } from '../../dev/simulate/simulateOptions';

const BASE_ARGS = ['--species', 'fire', '--seed', '42', '--days', '70'];

function writeCommandFile(text) {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'queenright-test-')), 'commands.json');
  writeFileSync(filePath, text);
  return filePath;
}

describe('records', () => {
  const commandPath = writeCommandFile('[{"day":40,"type":"addFood","foodType":"fly"},{"day":50,"type":"mistFarm"}]');
  const simulate = (...args) => simulateColony(parseSimulateOptions([...BASE_ARGS, ...args]));

  it.each([
    ['--speed', '1'],
    ['--speed', '25'],
    ['--reload-interval', '7'],
  ])('are identical with %s %s', async (...args) => {
    expect(await simulate('--commands', commandPath, ...args)).toBe(await simulate('--commands', commandPath));
  });

  it('change with the commands', async () => {
    expect(await simulate('--commands', commandPath)).not.toBe(await simulate());
  });
});

describe('options', () => {
  it('accepts a negative seed', () => {
    expect(parseSimulateOptions([...BASE_ARGS, '--seed', '-9007199254740993']).seed).toBe('-9007199254740993');
  });

  it.each([
    ['--species', 'army', /--species must be one of black_garden/],
    ['--seed', '1.5', /--seed must be a signed 64-bit integer/],
    ['--days', '-1', /--days must be an integer from 0/],
    ['--speed', '3', /--speed must be one of 1, 2, 5, 10, 25/],
    ['--reload-interval', '0', /--reload-interval must be an integer from 1/],
  ])('rejects %s %s', (name, value, expectedMessage) => {
    expect(() => parseSimulateOptions([...BASE_ARGS, name, value])).toThrow(expectedMessage);
  });

  it('names a missing option', () => {
    expect(() => parseSimulateOptions(['--species', 'fire'])).toThrow('--seed is required');
  });

  it('names the missing field of a command', () => {
    const filePath = writeCommandFile('[{"day":1,"type":"setHeatMat","enabled":true}]');
    expect(() => parseSimulateOptions([...BASE_ARGS, '--commands', filePath])).toThrow('"[0].targetC" is required');
  });

  it('reads a command file that starts with a byte order mark', () => {
    const filePath = writeCommandFile('\uFEFF[{"day":1,"type":"mistFarm"}]');
    expect(parseSimulateOptions([...BASE_ARGS, '--commands', filePath]).commands).toEqual([
      { day: 1, command: { type: 'mistFarm' } },
    ]);
  });
});

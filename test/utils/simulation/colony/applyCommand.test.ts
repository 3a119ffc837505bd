import { releaseColony } from '../../../../dev/testColonies';
import type { Command } from '../../../../src/types/command';
import { applyCommand } from '../../../../src/utils/simulation/colony/applyCommand';
import { createColonySnapshot } from '../../../../src/utils/simulation/colony/colonySnapshot';

describe('applyCommand', () => {
  it.each<[Command, string]>([
    [
      { type: 'setLight', mode: 'soft', color: '#FFF1DC', brightness: 1.5 },
      'Light changed from Bright to Soft. Brightness changed from 1.0 to 1.5.',
    ],
    [
      { type: 'setLight', mode: 'bright', color: '#00ff00', brightness: 1 },
      'Light colour changed from #FFF1DC to #00FF00.',
    ],
    [{ type: 'setMisterAuto', enabled: false }, 'Auto mister changed from on to off.'],
    [{ type: 'mistFarm' }, 'Misted the farm. Moisture went from 55% to 63%.'],
    [{ type: 'setHeatMat', enabled: true, targetC: 20 }, 'Heat mat changed from 26 °C to 20 °C.'],
    [{ type: 'setAutoFeeder', enabled: false }, 'Auto-feeder changed from on to off.'],
    [{ type: 'addFood', foodType: 'fly' }, 'Offered a fly (0.12 g).'],
  ])('notes %j as a player action', (command, text) => {
    const colony = releaseColony('harvester');
    applyCommand(colony, command);

    expect(colony.records.pendingNotes.slice(1)).toMatchObject([{ text, isPlayerAction: true }]);
  });

  it('accepts a command that changes nothing without a note', () => {
    const colony = releaseColony('harvester');

    expect(applyCommand(colony, { type: 'setHeatMat', enabled: true, targetC: 26 })).toEqual({ isAccepted: true });
    expect(colony.records.pendingNotes).toHaveLength(1);
  });

  it('mists up to 100%', () => {
    const colony = releaseColony('harvester');
    for (let count = 0; count < 10; count++) applyCommand(colony, { type: 'mistFarm' });

    expect(colony.farm.habitat.moisturePct).toBe(100);
  });

  it.each<Command>([
    { type: 'setHeatMat', enabled: true, targetC: 36 },
    { type: 'setHeatMat', enabled: true, targetC: NaN },
    { type: 'setLight', mode: 'bright', color: 'red', brightness: 1 },
    { type: 'setLight', mode: 'bright', color: '#FFFFFF', brightness: 2.1 },
    { type: 'setPortState', portState: 'open' },
    { type: 'triggerLightning', x: 0, y: 0 },
  ])('rejects %j in a new colony and changes nothing', (command) => {
    const colony = releaseColony('harvester');
    const snapshot = createColonySnapshot(colony);

    expect(applyCommand(colony, command).isAccepted).toBe(false);
    expect(createColonySnapshot(colony)).toEqual(snapshot);
  });
});

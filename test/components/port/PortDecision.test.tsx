import { screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { PortDecision } from '../../../src/components/port/PortDecision';
import { pressControl, renderWithColony } from '../appHarness';

jest.mock('../../../src/components/island/IslandPicture');

function renderForFullFarm(canShow = true) {
  return renderWithColony(<PortDecision canShow={canShow} isRequested={false} onClose={jest.fn()} />, {
    ...createTestColony(),
    phase: 'full',
  });
}

describe('PortDecision', () => {
  it('warns that opening the port is irreversible', async () => {
    await renderForFullFarm();
    expect(screen.getByText("Once open, the port can't be closed again.")).toBeOnTheScreen();
  });

  it('suspends the simulation while it is shown', async () => {
    const { runner } = await renderForFullFarm();
    expect(runner.getEffectiveSpeed()).toBe(0);
  });

  it('waits while canShow is false', async () => {
    await renderForFullFarm(false);
    expect(screen.queryByText('The farm is full')).toBeNull();
  });

  it('decides nothing when it is dismissed', async () => {
    const { colony } = await renderForFullFarm();
    await pressControl('Close');
    expect(screen.queryByText('The farm is full')).toBeNull();
    expect(colony.portState).toBe('closed');
  });

  it('keeps the colony contained', async () => {
    const { colony } = await renderForFullFarm();
    await pressControl('Keep contained');
    expect(colony.portState).toBe('decided_contained');
  });
});

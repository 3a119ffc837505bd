import { fireEvent, screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { HabitatSheet } from '../../../src/components/habitat/HabitatSheet';
import { pressControl, renderWithColony } from '../appHarness';

function renderSheet(colony = createTestColony(), onShowPortDecision = jest.fn()) {
  return renderWithColony(<HabitatSheet onClose={jest.fn()} onShowPortDecision={onShowPortDecision} />, colony);
}

describe('HabitatSheet', () => {
  it('shows the moisture after Mist now', async () => {
    const colony = createTestColony();
    colony.farm.habitat.moisturePct = 50;
    await renderSheet(colony);
    await pressControl('Mist now');
    expect(screen.getByLabelText('Moisture, 58%')).toBeOnTheScreen();
  });

  it('turns the auto mister off', async () => {
    const { colony } = await renderSheet();
    await pressControl('Auto mister', 'switch');
    expect(colony.farm.habitat.misterAuto).toBe(false);
  });

  it('dispatches one command for a slider drag', async () => {
    const { runner } = await renderSheet();
    const dispatch = jest.spyOn(runner, 'dispatch');
    const slider = screen.getByLabelText('Heat mat temperature');
    fireEvent(slider, 'change', 30);
    fireEvent(slider, 'change', 31);
    fireEvent(slider, 'commit', 31);
    expect(dispatch.mock.calls).toEqual([[{ type: 'setHeatMat', enabled: true, targetC: 31 }]]);
  });

  it('lets a screen reader adjust the brightness', async () => {
    const { colony } = await renderSheet();
    fireEvent(screen.getByLabelText('Brightness'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(colony.farm.habitat.brightness).toBe(1.1);
  });

  it('sets the light color', async () => {
    const { colony } = await renderSheet();
    await pressControl('Blue', 'radio');
    expect(colony.farm.habitat.lightColor).toBe('#7DB4FF');
  });

  it('says for how long the brood has been at risk', async () => {
    const colony = createTestColony();
    Object.assign(colony.farm.habitat, { moisturePct: 17, dryDays: 2 });
    await renderSheet(colony);
    expect(screen.getByText('Brood at risk: too dry for 2 days')).toBeOnTheScreen();
  });

  it('offers no port button before the farm is full', async () => {
    await renderSheet();
    expect(screen.queryByRole('button', { name: /Access port/ })).toBeNull();
  });

  it('reopens the port decision for a contained colony', async () => {
    const onShowPortDecision = jest.fn();
    await renderSheet({ ...createTestColony(), phase: 'full', portState: 'decided_contained' }, onShowPortDecision);
    await pressControl(/Access port/);
    expect(onShowPortDecision).toHaveBeenCalledTimes(1);
  });
});

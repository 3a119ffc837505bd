import { act, fireEvent, screen } from '@testing-library/react-native';

import { FieldGuide } from '../../../src/components/fieldGuide/FieldGuide';
import type { SpeciesId } from '../../../src/types/species';
import { settingsStore, updateSettings } from '../../../src/utils/settings/settingsStore';
import { createFakeServices } from '../../fakes/services';
import { renderWithProviders } from '../../renderWithProviders';
import { pressControl } from '../appHarness';

async function renderGuide(initialSpeciesId?: SpeciesId): Promise<void> {
  renderWithProviders(<FieldGuide initialSpeciesId={initialSpeciesId} />, await createFakeServices());
  await act(async () => {});
}

function getTrueSizeQueenWidth(): number {
  return screen.getByTestId('true-size-queen').props.style[0].width;
}

describe('FieldGuide', () => {
  it('lists six species, four chapters and the anatomy page without an open colony', async () => {
    await renderGuide();
    expect(screen.getAllByRole('button')).toHaveLength(11);
  });

  it('opens at the page of initialSpeciesId', async () => {
    await renderGuide('wood');
    expect(screen.getByText('Formica rufa')).toBeOnTheScreen();
  });

  it('turns from the last species to the first chapter', async () => {
    await renderGuide('harvester');
    await pressControl('Next page');
    expect(screen.getByText('Chapter 1 of 4')).toBeOnTheScreen();
  });

  it('returns to the contents', async () => {
    await renderGuide('fire');
    await pressControl('Contents');
    expect(screen.getByRole('heading', { name: 'The six species' })).toBeOnTheScreen();
  });

  it('says where a chapter simplifies', async () => {
    await renderGuide();
    await pressControl('The queen and founding');
    expect(screen.getByText(/Your queen never dies/)).toBeOnTheScreen();
  });

  it('switches the plate to the queen', async () => {
    await renderGuide('fire');
    await pressControl('Queen', 'radio');
    expect(screen.getByLabelText('Fire ant queen, from above')).toBeOnTheScreen();
  });

  it('stores the density that matches a bank card', async () => {
    await renderGuide('wood');
    await pressControl('Calibrate');
    fireEvent(screen.getByLabelText('Outline size'), 'change', 324);
    await pressControl('It matches');
    expect(settingsStore.getState().pointsPerMm).toBeCloseTo(6, 2);
  });

  it('stores nothing when the calibration is dismissed', async () => {
    await renderGuide('wood');
    await pressControl('Calibrate');
    await pressControl('Larger');
    await pressControl('Close');
    expect(settingsStore.getState().pointsPerMm).toBeNull();
  });

  it('scales the true-size ants with the density', async () => {
    updateSettings({ pointsPerMm: 4 });
    await renderGuide('wood');
    const widthBefore = getTrueSizeQueenWidth();
    act(() => updateSettings({ pointsPerMm: 8 }));
    expect(getTrueSizeQueenWidth()).toBeCloseTo(2 * widthBefore);
  });
});

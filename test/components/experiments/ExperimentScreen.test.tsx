import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceDays, releaseColony } from '../../../dev/testColonies';
import { ExperimentScreen } from '../../../src/components/experiments/ExperimentScreen';
import type { ScreenProps } from '../../../src/types/navigation';
import * as experimentTask from '../../../src/utils/experiments/experimentTask';
import { SaveStoreError } from '../../../src/utils/storage/saveStoreError';
import { createFakeServices } from '../../fakes/services';
import { ISLAND_SEED } from '../../fixtures/islandColony';
import { renderWithProviders } from '../../renderWithProviders';

const COLONY_ID = 'colony-1';

async function renderScreen(colonyId = COLONY_ID) {
  const services = await createFakeServices();
  const colony = releaseColony('fire', ISLAND_SEED);
  advanceDays(colony, 5);
  await services.saveStore.saveColony(colony);
  const props = { navigation: { goBack: jest.fn() }, route: { params: { colonyId } } };
  renderWithProviders(<ExperimentScreen {...(props as unknown as ScreenProps<'Experiments'>)} />, services);
  await screen.findByRole('button', { name: /Run experiment|Try again/ });
  return { ...services, advanceFrame: () => act(async () => services.clock.advanceFrames(1)) };
}

function startShortExperiment(): void {
  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));
  fireEvent.press(screen.getByRole('radio', { name: '1 replicate' }));
  fireEvent.press(screen.getByRole('button', { name: 'Run experiment' }));
}

async function renderResult() {
  const services = await renderScreen();
  startShortExperiment();
  await services.advanceFrame();
  await screen.findByText(/^After 30 days/);
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe('ExperimentScreen', () => {
  it('shows the estimated time before the experiment starts', async () => {
    const { advanceFrame } = await renderScreen();
    await advanceFrame();
    expect(screen.getByText('Estimated time: a few seconds')).toBeTruthy();
  });

  it('says when the treatment matches the control', async () => {
    await renderScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Mister' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Auto mister in the treatment' }));
    expect(screen.getByText(/treatment matches the control/)).toBeTruthy();
  });

  it('lists a finished experiment under the saved results', async () => {
    await renderResult();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByText('25 °C against 30 °C')).toBeTruthy();
  });

  it('saves nothing when the experiment is cancelled', async () => {
    const { advanceFrame, saveStore } = await renderScreen();
    startShortExperiment();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await advanceFrame();
    expect(await saveStore.listExperimentResults(COLONY_ID)).toEqual([]);
  });

  it('finishes an experiment after a stay in the background', async () => {
    const { advanceFrame, appState } = await renderScreen();
    startShortExperiment();
    act(() => appState.setActive(false));
    await advanceFrame();
    expect(screen.queryByText(/^After 30 days/)).toBeNull();

    await act(async () => appState.setActive(true));
    await advanceFrame();

    expect(await screen.findByText(/^After 30 days/)).toBeTruthy();
  });

  it('keeps a result that could not be saved, and saves it on Retry', async () => {
    const { advanceFrame, saveStore } = await renderScreen();
    jest.spyOn(saveStore, 'saveExperimentResult').mockRejectedValueOnce(new SaveStoreError('diskFull', 'disk is full'));
    startShortExperiment();
    await advanceFrame();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    await act(async () => fireEvent.press(retryButton));
    expect(await saveStore.listExperimentResults(COLONY_ID)).toHaveLength(1);
  });

  it('shares a result as a CSV file', async () => {
    const { advanceFrame, shareSheet } = await renderResult();
    fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));
    await waitFor(async () => {
      await advanceFrame();
      expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.stringMatching(/experiment.*\.csv$/), expect.anything());
    });
  });

  it('deletes a result after confirmation', async () => {
    await renderResult();
    fireEvent.press(screen.getByRole('button', { name: 'Delete result' }));
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    expect(await screen.findByText(/^No results yet/)).toBeTruthy();
  });

  it('explains a run that fails', async () => {
    const { advanceFrame } = await renderScreen();
    await advanceFrame();
    jest.spyOn(experimentTask, 'createExperimentTask').mockImplementation(() => {
      throw new Error('Simulated failure');
    });
    startShortExperiment();
    expect(await screen.findByText('The experiment stopped')).toBeTruthy();
  });

  it('explains a colony that cannot be loaded', async () => {
    await renderScreen('missing-colony');
    expect(screen.getByText("This colony couldn't be loaded")).toBeTruthy();
  });
});

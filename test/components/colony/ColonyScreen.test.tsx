import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { createCenteredPosture } from '../../../dev/fakes/postureSource';
import { createTestColony } from '../../../dev/testColonies';
import { App } from '../../../src/components/App';
import { ColonyScene } from '../../../src/components/scene/ColonyScene';
import { LANDSCAPE_DOCK_WIDTH } from '../../../src/utils/layout/colonyRegions';
import { colonyViewStore, stopFollowing, updateColonyView } from '../../../src/utils/runner/colonyViewStore';
import { openColony, openColonyStore } from '../../../src/utils/runner/openColony';
import { SaveStoreError } from '../../../src/utils/storage/saveStoreError';
import { createServicesWithColonies, pressControl, renderApp } from '../appHarness';

jest.mock('../../../src/components/scene/ColonyScene');
jest.mock('../../../src/hooks/useThumbnailRefresh');

const DISK_FULL_ERROR = new SaveStoreError('diskFull', 'disk is full');

async function renderColonyScreen() {
  const services = await createServicesWithColonies(createTestColony());
  await renderApp(services);
  await pressControl('Open Clover Hill');
  await screen.findByRole('button', { name: 'Habitat' });
  return { services, runner: openColonyStore.getState().runner! };
}

async function renderWithUnsavableChange() {
  const { services, runner } = await renderColonyScreen();
  jest.spyOn(services.saveStore, 'saveColony').mockRejectedValue(DISK_FULL_ERROR);
  act(() => void runner.dispatch({ type: 'mistFarm' }));
  return runner;
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android calls the most recently added listener first. */
async function pressAndroidBack(): Promise<void> {
  const [, latestListener] = addBackListener.mock.lastCall!;
  await act(async () => latestListener({ type: 'hardwareBackPress', timeStamp: 0 }));
}

afterEach(() => jest.mocked(ColonyScene).mockReset());

describe('ColonyScreen', () => {
  it('disables Map while the port is closed', async () => {
    await renderColonyScreen();
    expect(screen.getByRole('button', { name: 'Map' })).toBeDisabled();
  });

  it('sets the speed', async () => {
    const { runner } = await renderColonyScreen();
    await pressControl('Speed, 1×');
    await pressControl('25×', 'radio');
    expect(runner.getEffectiveSpeed()).toBe(25);
  });

  it('pauses the colony', async () => {
    const { runner } = await renderColonyScreen();
    await pressControl('Speed, 1×');
    await pressControl('Pause', 'radio');
    expect(runner.getEffectiveSpeed()).toBe(0);
  });

  it('starts Next moment', async () => {
    const { runner } = await renderColonyScreen();
    await pressControl('Speed, 1×');
    await pressControl(/Next moment/);
    expect(runner.getStatus().isSeekingMoment).toBe(true);
  });

  it('turns the scent view on', async () => {
    await renderColonyScreen();
    await pressControl('Speed, 1×');
    await pressControl('Scent trails', 'switch');
    expect(colonyViewStore.getState().isScentVisible).toBe(true);
  });

  it('hides the controls in Cinematic', async () => {
    await renderColonyScreen();
    act(() => updateColonyView({ cinematicMode: 'hold' }));
    expect(screen.queryByRole('button', { name: 'Habitat' })).toBeNull();
  });

  it('keeps a sheet open across a posture change', async () => {
    const { services } = await renderColonyScreen();
    await pressControl('Feed');
    await act(async () => services.postureSource.setPosture(createCenteredPosture('tabletop', 390, 844)));
    expect(screen.getByRole('switch', { name: 'Auto-feeder' })).toBeOnTheScreen();
  });

  it("closes only the open sheet on Android's Back button", async () => {
    await renderColonyScreen();
    await pressControl('Feed');
    await pressAndroidBack();
    expect(screen.queryByRole('switch', { name: 'Auto-feeder' })).toBeNull();
    expect(openColonyStore.getState().runner).not.toBeNull();
  });

  it("closes a colony that was open before the app mounted on Android's Back button", async () => {
    const colony = createTestColony();
    const services = await createServicesWithColonies(colony);
    openColony(colony, services);
    stopFollowing();
    render(<App services={services} />);
    await screen.findByRole('button', { name: 'Habitat' });
    await pressAndroidBack();
    expect(openColonyStore.getState().runner).toBeNull();
  });

  it('shows the advanced date in the list after leaving', async () => {
    const { services, runner } = await renderColonyScreen();
    act(() => {
      runner.setSpeed(25);
      services.clock.advanceFrames(35);
    });
    await pressControl('Back');
    expect(await screen.findByText(/Black garden ant · Spring · 2 Apr/)).toBeOnTheScreen();
  });

  it('returns to the list when the app leaves the foreground during the closing save', async () => {
    const { services, runner } = await renderColonyScreen();
    act(() => void runner.dispatch({ type: 'mistFarm' }));
    let finishSave = (): void => {};
    jest.spyOn(services.saveStore, 'saveColony').mockReturnValue(new Promise((resolve) => (finishSave = resolve)));
    await pressControl('Back');

    act(() => services.appState.setActive(false));
    await act(async () => finishSave());

    expect(await screen.findByRole('button', { name: 'Open Clover Hill' })).toBeOnTheScreen();
  });

  it('keeps a change that is made during an autosave when the app then leaves the foreground', async () => {
    const { services, runner } = await renderColonyScreen();

    await act(async () => {
      runner.setSpeed(2);
      void runner.save();
      runner.setSpeed(10);
      services.appState.setActive(false);
    });

    expect((await services.saveStore.loadColony('colony-1')).speed).toBe(10);
  });

  it("keeps the farm beside a landscape phone's sheet", async () => {
    await renderColonyScreen();
    act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
    await pressControl('Feed');
    const [{ insets }] = jest.mocked(ColonyScene).mock.lastCall!;
    expect(insets.right).toBeGreaterThan(LANDSCAPE_DOCK_WIDTH);
  });

  it('warns when an autosave fails', async () => {
    const runner = await renderWithUnsavableChange();
    await act(() => runner.save());
    expect(screen.getByText(/its last save is safe. This device is out of space/)).toBeOnTheScreen();
  });

  it('asks before leaving a colony that could not be saved', async () => {
    await renderWithUnsavableChange();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Leave without saving' })).toBeOnTheScreen();
  });
});

describe('an unexpected error', () => {
  async function renderFailedScene() {
    const result = await renderColonyScreen();
    act(() => result.runner.setSpeed(10));
    const saveColony = jest.spyOn(result.services.saveStore, 'saveColony');
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.mocked(ColonyScene).mockImplementation(() => {
      throw new Error('renderer failed');
    });
    act(() => updateColonyView({ cinematicMode: 'hold' }));
    logError.mockRestore();
    return { ...result, saveColony };
  }

  it('shows a recovery screen that leads back to the list', async () => {
    await renderFailedScene();
    await pressControl('Back to your colonies');
    expect(await screen.findByRole('button', { name: 'Open Clover Hill' })).toBeOnTheScreen();
  });

  it('reopens the colony as it was last saved', async () => {
    await renderFailedScene();
    jest.mocked(ColonyScene).mockReset();
    await pressControl('Back to your colonies');
    await pressControl('Open Clover Hill');
    await screen.findByRole('button', { name: 'Habitat' });
    expect(openColonyStore.getState().runner?.colony.speed).toBe(1);
  });

  it('never overwrites the last save', async () => {
    const { services, saveColony } = await renderFailedScene();
    await act(async () => services.appState.setActive(false));
    expect(saveColony).not.toHaveBeenCalled();
  });
});

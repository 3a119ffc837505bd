import {
  closeTopmostView,
  colonyViewStore,
  openNest,
  openPanel,
  resetColonyView,
  updateColonyView,
} from '../../../src/utils/runner/colonyViewStore';

beforeEach(resetColonyView);

describe('closeTopmostView', () => {
  it('closes a sheet before leaving the map', () => {
    updateColonyView({ sceneId: 'island' });
    openPanel('speed');
    closeTopmostView();
    expect(colonyViewStore.getState()).toMatchObject({ sceneId: 'island', panelId: null });
  });

  it('closes the Lens before the Ant card', () => {
    updateColonyView({ selectedAntId: 4, lensAntId: 4 });
    closeTopmostView();
    expect(colonyViewStore.getState()).toMatchObject({ selectedAntId: 4, lensAntId: null });
  });

  it('returns from a nest to the map', () => {
    openNest(3);
    closeTopmostView();
    expect(colonyViewStore.getState()).toMatchObject({ sceneId: 'island', nestId: null });
  });

  it('returns false when only the farm is showing', () => {
    expect(closeTopmostView()).toBe(false);
  });
});

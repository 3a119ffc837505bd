import { act, fireEvent, screen } from '@testing-library/react-native';

import { RadioPanel } from '../../../src/components/radio/RadioPanel';
import { settingsStore } from '../../../src/utils/settings/settingsStore';
import { createFakeServices } from '../../fakes/services';
import { renderWithProviders } from '../../renderWithProviders';

beforeEach(async () => {
  renderWithProviders(<RadioPanel onClose={() => {}} />, await createFakeServices());
  // The icon font loads asynchronously.
  await act(async () => {});
});

describe('RadioPanel', () => {
  it('starts switched off', () => {
    expect(screen.getByRole('switch', { name: 'Radio power' })).not.toBeChecked();
  });

  it('switches the radio on', () => {
    fireEvent.press(screen.getByRole('switch', { name: 'Radio power' }));
    expect(settingsStore.getState().isRadioOn).toBe(true);
  });

  it('lists eight tracks', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(8);
  });

  it('plays a track that is chosen from the list', () => {
    fireEvent.press(screen.getByRole('radio', { name: /Tide Pools/ }));
    expect(settingsStore.getState()).toMatchObject({ isRadioOn: true, trackIndex: 5 });
  });

  it('moves to the next track', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Next track' }));
    expect(screen.getByRole('radio', { name: /The Clover Path/ })).toBeChecked();
  });

  it('moves from the first track back to the last', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Previous track' }));
    expect(screen.getByRole('radio', { name: /Winter Cluster/ })).toBeChecked();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createCenteredPosture } from '../../../dev/fakes/postureSource';
import { SaveStoreError } from '../../../src/utils/storage/saveStoreError';
import { createServicesWithColonies, pressControl, renderApp } from '../appHarness';

jest.mock('../../../src/components/scene/ColonyScene');

async function renderForm(name: string) {
  const services = await createServicesWithColonies();
  await renderApp(services);
  await pressControl('New colony');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return services;
}

describe('NewColonyScreen', () => {
  it('saves the chosen name, species, soil and seed', async () => {
    const { saveStore } = await renderForm(' Test ');
    await pressControl('Harvester ant', 'radio');
    await pressControl('Chalk', 'radio');
    fireEvent.changeText(screen.getByLabelText('Island seed'), ' −007 ');
    await pressControl('Release the queen');
    expect(await saveStore.listColonies()).toMatchObject([
      { name: 'Test', speciesId: 'harvester', soilId: 'chalk', seed: '-7' },
    ]);
  });

  it('creates one colony on a double tap', async () => {
    const { saveStore } = await renderForm('Test');
    const releaseButton = screen.getByRole('button', { name: 'Release the queen' });
    await act(async () => {
      fireEvent.press(releaseButton);
      fireEvent.press(releaseButton);
    });
    expect(await saveStore.listColonies()).toHaveLength(1);
  });

  it('asks for a name when none was typed', async () => {
    await renderForm('');
    await pressControl('Release the queen');
    expect(screen.getByText('Give your colony a name.')).toBeOnTheScreen();
  });

  it('saves nothing while the seed is invalid', async () => {
    const { saveStore } = await renderForm('Test');
    fireEvent.changeText(screen.getByLabelText('Island seed'), '4.2');
    await pressControl('Release the queen');
    expect(await saveStore.listColonies()).toEqual([]);
  });

  it('names the cause of a failed save', async () => {
    const { saveStore } = await renderForm('Test');
    jest.spyOn(saveStore, 'saveColony').mockRejectedValue(new SaveStoreError('diskFull', 'disk is full'));
    await pressControl('Release the queen');
    expect(screen.getByText(/couldn't be saved. This device is out of space/)).toBeOnTheScreen();
  });

  it('keeps the typed name across a posture change', async () => {
    const { postureSource } = await renderForm('Test');
    await act(async () => postureSource.setPosture(createCenteredPosture('book', 390, 844)));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test');
  });

  it('moves the form above a tabletop hinge, in place of the preview, when the keyboard opens', async () => {
    const { postureSource } = await renderForm('Test');
    await act(async () => postureSource.setPosture(createCenteredPosture('tabletop', 390, 844)));
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }),
    );
    expect(screen.queryByText('Your queen', { includeHiddenElements: true })).toBeNull();
  });

  it('asks before discarding a typed name', async () => {
    await renderForm('Test');
    await pressControl('Back');
    expect(screen.getByText('Discard this colony?')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestColony } from '../../../dev/testColonies';
import { SaveStoreError } from '../../../src/utils/storage/saveStoreError';
import { createServicesWithColonies, pressControl, renderApp } from '../appHarness';

jest.mock('../../../src/hooks/useThumbnailRefresh');

async function renderListWithColony() {
  const services = await createServicesWithColonies(createTestColony());
  await renderApp(services);
  return services;
}

async function chooseMenuItem(name: RegExp): Promise<void> {
  await pressControl('Options for Clover Hill');
  await pressControl(name);
}

describe('ColonyListScreen', () => {
  it("shows a colony's species, date, population and port state", async () => {
    await renderListWithColony();
    expect(screen.getByRole('button', { name: 'Open Clover Hill' })).toHaveTextContent(
      /Black garden ant · Spring · 1 Apr, Year 1.*1 queen.*Port closed/,
    );
  });

  it('renames a colony', async () => {
    await renderListWithColony();
    await chooseMenuItem(/Rename/);
    fireEvent.changeText(screen.getByLabelText('Name'), ' Old Oak ');
    await pressControl('Save name');
    expect(await screen.findByRole('button', { name: 'Open Old Oak' })).toBeOnTheScreen();
  });

  it('keeps the typed name when the rename fails', async () => {
    const { saveStore } = await renderListWithColony();
    jest.spyOn(saveStore, 'renameColony').mockRejectedValue(new SaveStoreError('diskFull', 'disk is full'));
    await chooseMenuItem(/Rename/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Old Oak');
    await pressControl('Save name');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old Oak');
  });

  it('duplicates a colony under a new name', async () => {
    await renderListWithColony();
    await chooseMenuItem(/Duplicate/);
    expect(await screen.findByRole('button', { name: 'Open Clover Hill 2' })).toBeOnTheScreen();
  });

  it('deletes a colony after confirmation', async () => {
    await renderListWithColony();
    await chooseMenuItem(/Delete/);
    await pressControl('Delete colony');
    expect(await screen.findByText('No colonies yet')).toBeOnTheScreen();
  });

  it('deletes once on a double tap', async () => {
    const { saveStore } = await renderListWithColony();
    const deleteColony = jest.spyOn(saveStore, 'deleteColony');
    await chooseMenuItem(/Delete/);
    const button = screen.getByRole('button', { name: 'Delete colony' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(deleteColony).toHaveBeenCalledTimes(1);
  });

  it('keeps a colony when the deletion is cancelled', async () => {
    const { saveStore } = await renderListWithColony();
    await chooseMenuItem(/Delete/);
    await pressControl('Keep it');
    expect(await saveStore.listColonies()).toHaveLength(1);
  });

  it('offers Delete for a damaged colony', async () => {
    const services = await createServicesWithColonies();
    jest.spyOn(services.saveStore, 'listColonies').mockResolvedValue([{ status: 'damaged', id: 'x', name: 'Old Oak' }]);
    await renderApp(services);
    expect(screen.getByText("This colony couldn't be loaded")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete Old Oak' })).toBeOnTheScreen();
  });

  it('renders only the first cards of 100 colonies', async () => {
    const services = await createServicesWithColonies(createTestColony());
    const [summary] = await services.saveStore.listColonies();
    const summaries = Array.from({ length: 100 }, (_, index) => ({ ...summary, id: String(index) }));
    jest.spyOn(services.saveStore, 'listColonies').mockResolvedValue(summaries);
    await renderApp(services);
    expect(screen.getAllByText('Clover Hill').length).toBeLessThan(25);
  });

  it('asks for an update when the database is newer than the app', async () => {
    const services = await createServicesWithColonies();
    jest.spyOn(services.saveStore, 'listColonies').mockRejectedValue(new SaveStoreError('newerDatabase', 'version 9'));
    await renderApp(services);
    expect(screen.getByText('Queenright needs updating')).toBeOnTheScreen();
  });

  it('ignores a read that finishes after a later one', async () => {
    const { saveStore } = await renderListWithColony();
    let finishRead = (): void => {};
    const slowRead = new Promise<[]>((resolve) => (finishRead = () => resolve([])));
    jest.spyOn(saveStore, 'listColonies').mockReturnValueOnce(slowRead);
    for (const name of ['Settings', 'Back', 'Settings', 'Back']) await pressControl(name);

    await act(async () => finishRead());

    expect(screen.getByRole('button', { name: 'Open Clover Hill' })).toBeOnTheScreen();
  });

  it('retries a database that could not be opened', async () => {
    const services = await createServicesWithColonies();
    const listColonies = jest.spyOn(services.saveStore, 'listColonies');
    listColonies.mockRejectedValue(new SaveStoreError('unopenableDatabase', 'locked'));
    await renderApp(services);
    listColonies.mockResolvedValue([]);
    await pressControl('Try again');
    expect(screen.getByText('No colonies yet')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DataScreen } from '../../../src/components/data/DataScreen';
import type { Colony } from '../../../src/types/colony';
import type { DataTab, ScreenProps } from '../../../src/types/navigation';
import type { FieldNote } from '../../../src/types/records';
import { colonyViewStore } from '../../../src/utils/runner/colonyViewStore';
import { discardOpenColony, openColony } from '../../../src/utils/runner/openColony';
import { addFieldNote } from '../../../src/utils/simulation/records/colonyRecords';
import { createFakeServices } from '../../fakes/services';
import { renderWithProviders } from '../../renderWithProviders';
import { ALL_DAYS, createNote, createAgedColony, setPendingNotes } from '../../utils/storage/storeFixtures';

const WAIT_OPTIONS = { timeout: 20_000 };

let services: Awaited<ReturnType<typeof createFakeServices>>;
const navigation = { goBack: jest.fn(), navigate: jest.fn() };

beforeEach(async () => {
  jest.clearAllMocks();
  services = await createFakeServices();
});

afterEach(() => act(discardOpenColony));

async function renderDataScreen(tab: DataTab, colony: Colony = createAgedColony(2)): Promise<void> {
  await services.saveStore.saveColony(colony);
  openColony(colony, services);
  const props = { navigation, route: { params: { tab } } } as unknown as ScreenProps<'Data'>;
  renderWithProviders(<DataScreen {...props} />, services);
  await act(() => services.saveStore.listColonies().then(() => {}));
}

function createColonyWithNotes(notes: FieldNote[]): Colony {
  const colony = Object.assign(createAgedColony(), { tick: 400 * 107 });
  setPendingNotes(colony, notes);
  return colony;
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

describe('Field notes', () => {
  it('explains an empty list', async () => {
    await renderDataScreen('notes', createColonyWithNotes([]));

    expect(await findText('Notes appear as your colony changes')).toBeTruthy();
  });

  it('groups the notes by season, newest first, with a winter that spans the new year', async () => {
    await renderDataScreen(
      'notes',
      createColonyWithNotes([createNote(1, 100), createNote(2, 250), createNote(3, 300)]),
    );

    await findText('Note 1');

    const texts = screen.getAllByText(/^Note|Year/).map((element) => element.props.children);
    expect(texts).toEqual(['Winter, Years 1–2', 'Note 3', 'Note 2', 'Summer, Year 1', 'Note 1']);
  });

  it('filters by category', async () => {
    await renderDataScreen('notes', createColonyWithNotes([createNote(1, 0), createNote(2, 0, { category: 'food' })]));

    fireEvent.press(screen.getByLabelText('Category: All notes'));
    fireEvent.press(screen.getByRole('radio', { name: /Food/ }));

    await findText('Note 2');
    expect(screen.queryByText('Note 1')).toBeNull();
  });

  it('loads older notes only at the end of the list', async () => {
    const notes = Array.from({ length: 61 }, (_value, index) => createNote(index + 1, 0));
    await renderDataScreen('notes', createColonyWithNotes(notes));
    await findText('Note 61');
    expect(screen.queryByText('Note 1')).toBeNull();

    fireEvent(screen.getByLabelText('Loading older notes'), 'endReached');

    expect(await findText('Note 1')).toBeTruthy();
  });

  it('shows a note that is written while the screen is open', async () => {
    const colony = createColonyWithNotes([createNote(1, 0)]);
    await renderDataScreen('notes', colony);
    await findText('Note 1');

    addFieldNote(colony, { category: 'nest', text: 'A new room' });

    expect(await findText('A new room')).toBeTruthy();
  });

  it("returns to the scene and flies to a tapped note's location", async () => {
    const location = { scene: 'farm', x: 120, y: 200 } as const;
    await renderDataScreen('notes', createColonyWithNotes([createNote(1, 0, { location })]));

    fireEvent.press(await findText('Note 1'));

    expect(colonyViewStore.getState().cameraRequest?.location).toEqual(location);
    expect(navigation.goBack).toHaveBeenCalled();
  });

  it('recovers from a failed read', async () => {
    jest.spyOn(services.saveStore, 'listFieldNotes').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderDataScreen('notes', createColonyWithNotes([createNote(1, 0)]));

    fireEvent.press(await findText('Try again'));

    expect(await findText('Note 1')).toBeTruthy();
  });
});

describe('Charts', () => {
  function findPopulationChart() {
    return screen.findByLabelText(/^Population chart/, {}, WAIT_OPTIONS);
  }

  it('charts a single sample', async () => {
    await renderDataScreen('charts', createAgedColony());

    expect((await findPopulationChart()).props['aria-valuetext']).toBe('1 Apr, Year 1: Queen 1, Workers 0, Brood 0');
  });

  it('lets a screen reader step to an earlier day', async () => {
    await renderDataScreen('charts');

    fireEvent(await findPopulationChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(screen.getByText('2 Apr, Year 1')).toBeTruthy();
  });

  it('limits the charts to the chosen range', async () => {
    await renderDataScreen('charts', createAgedColony(35));

    fireEvent.press(screen.getByLabelText('Range: All time'));
    fireEvent.press(screen.getByRole('radio', { name: /30 days/ }));

    expect(await screen.findByLabelText(/^Population chart, 7 Apr, Year 1 to 6 May/, {}, WAIT_OPTIONS)).toBeTruthy();
  });

  it('explains the Outdoor scope while the port is closed', async () => {
    await renderDataScreen('charts');

    fireEvent.press(screen.getByRole('radio', { name: 'Outdoor' }));

    expect(await findText('No ants outdoors yet')).toBeTruthy();
  });

  it('leads to Experiments', async () => {
    await renderDataScreen('charts');
    await findPopulationChart();

    fireEvent.press(screen.getByRole('button', { name: 'Experiments' }));

    expect(navigation.navigate).toHaveBeenCalledWith('Experiments', { colonyId: 'colony-1' });
  });
});

describe('Export', () => {
  function pressExport(): void {
    fireEvent.press(screen.getByRole('button', { name: 'Export 2 tables' }));
  }

  it("shows each table's row count", async () => {
    await renderDataScreen('export');

    await waitFor(() => expect(screen.getByRole('checkbox', { name: /Daily records/ })).toHaveTextContent(/3 rows/));
  });

  it('opens the share sheet once after a double tap', async () => {
    await renderDataScreen('export');
    const button = screen.getByRole('button', { name: 'Export 2 tables' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findText('Your file is ready.');
    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it('writes the file when the app leaves the foreground during the export', async () => {
    await renderDataScreen('export');

    pressExport();
    act(() => services.appState.setActive(false));

    await findText('Your file is ready.');
    expect([...services.fileWriter.files.keys()]).toEqual(['queenright-Clover-Hill-records.zip']);
  });

  it('reports a full disk and keeps the records', async () => {
    services.fileWriter.isDiskFull = true;
    await renderDataScreen('export');

    pressExport();

    await findText('Export failed: not enough space');
    expect(await services.saveStore.countSamples('colony-1', ALL_DAYS)).toBe(9);
  });

  it('says where the file is when sharing is unavailable', async () => {
    services.shareSheet.isAvailable.mockResolvedValue(false);
    await renderDataScreen('export');

    pressExport();

    expect(await findText(/Your file is at file:\/\/\/cache\/export\/queenright-Clover-Hill-records.zip/)).toBeTruthy();
  });

  it('is disabled without a table', async () => {
    await renderDataScreen('export');

    fireEvent.press(screen.getByRole('checkbox', { name: /Daily records/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Field notes/ }));

    expect(screen.getByRole('button', { name: 'Choose a table' })).toBeDisabled();
  });
});

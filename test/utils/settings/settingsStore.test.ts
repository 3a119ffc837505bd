import { loadSettings, settingsStore, updateSettings } from '../../../src/utils/settings/settingsStore';
import { createFakeSettingsStorage } from '../../fakes/settingsStorage';

async function loadJson(json) {
  await loadSettings(createFakeSettingsStorage({ settings: json }));
  return settingsStore.getState();
}

it('has the radio off on first launch', async () => {
  await loadSettings(createFakeSettingsStorage());
  expect(settingsStore.getState().isRadioOn).toBe(false);
});

it('persists a change', async () => {
  const storage = createFakeSettingsStorage();
  await loadSettings(storage);
  updateSettings({ look: 'classic' });
  expect((await loadJson(await storage.getItem('settings'))).look).toBe('classic');
});

it('replaces a damaged value with its default and keeps the others', async () => {
  expect(await loadJson('{"look":"classic","radioVolume":7}')).toMatchObject({ look: 'classic', radioVolume: 0.5 });
});

it.each(['{"look":', 'null', '[]', '"classic"'])('uses the defaults when the stored text is %s', async (json) => {
  expect((await loadJson(json)).look).toBe('glass');
});

it('uses the defaults when the storage cannot be read', async () => {
  await loadSettings({ ...createFakeSettingsStorage(), getItem: () => Promise.reject(new Error('I/O error')) });
  expect(settingsStore.getState().sky).toBe('slow');
});

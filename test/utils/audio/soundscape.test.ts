import { createFakeAppState } from '../../../dev/fakes/appState';
import { createFakeClock } from '../../../dev/fakes/clock';
import type { Colony } from '../../../src/types/colony';
import { startSoundscape } from '../../../src/utils/audio/soundscape';
import { TRACKS } from '../../../src/utils/audio/tracks';
import { resetColonyView, updateColonyView } from '../../../src/utils/runner/colonyViewStore';
import { loadSettings, settingsStore, updateSettings } from '../../../src/utils/settings/settingsStore';
import { applyCommand } from '../../../src/utils/simulation/colony/applyCommand';
import { createReleasedColony } from '../../fakes/runner';
import { createFakeSettingsStorage } from '../../fakes/settingsStorage';
import { createFakeSoundPlayer, type FakeSoundPlayer } from '../../fakes/soundPlayer';

const TRACK_IDS: string[] = TRACKS.map((track) => track.id);

let colony: Colony;
let player: FakeSoundPlayer;
let appState: ReturnType<typeof createFakeAppState>;
let stopSoundscape: () => void;

function runFor(durationS: number) {
  jest.advanceTimersByTime(durationS * 1000);
}

function listStartedTracks() {
  return player.startedSoundIds.filter((soundId) => TRACK_IDS.includes(soundId));
}

function playRadio(trackIndex = 0) {
  updateSettings({ isRadioOn: true, trackIndex });
  runFor(1);
}

/** Opens the port and looks at the map from offsetM east of the field station. */
function showIsland(offsetM: number) {
  colony.phase = 'full';
  applyCommand(colony, { type: 'setPortState', portState: 'open' });
  const { station } = colony.terrain!.landmarks;
  updateColonyView({
    sceneId: 'island',
    sceneWidthPt: 390,
    camera: { centerX: station.x + offsetM, centerY: station.y, scale: 20 },
  });
  return station;
}

beforeEach(async () => {
  jest.useFakeTimers();
  // No random one-shot starts at this value.
  jest.spyOn(Math, 'random').mockReturnValue(0.99);
  await loadSettings(createFakeSettingsStorage());
  updateSettings({ sky: 'off' });
  resetColonyView();
  colony = createReleasedColony();
  player = createFakeSoundPlayer();
  appState = createFakeAppState();
  stopSoundscape = startSoundscape(colony, { soundPlayer: player, appState, clock: createFakeClock() });
});

afterEach(() => {
  stopSoundscape();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the radio', () => {
  it('acceptance check 1: first launch leaves the radio silent', () => {
    runFor(5);
    expect(listStartedTracks()).toEqual([]);
  });

  it('plays the chosen track at the radio volume', () => {
    updateSettings({ radioVolume: 0.8 });
    playRadio(2);
    expect(player.getAudibleVolumes().nuptialWaltz).toBe(0.8);
  });

  it('continues from the last track to the first by itself', () => {
    playRadio(7);
    player.finishSound('winterCluster');
    runFor(1);
    expect(listStartedTracks()).toEqual(['winterCluster', 'firstLight']);
  });

  it('stores the track that it advanced to', () => {
    playRadio(3);
    player.finishSound('smallErrands');
    expect(settingsStore.getState().trackIndex).toBe(4);
  });

  it('falls silent when switched off', () => {
    playRadio();
    updateSettings({ isRadioOn: false });
    runFor(1);
    expect(player.getAudibleVolumes().firstLight).toBeUndefined();
  });

  it('skips a track that fails to load', () => {
    player.failingSoundIds.add('firstLight');
    playRadio();
    expect(player.getAudibleVolumes().cloverPath).toBe(0.5);
  });

  it('tries each track once when all of them fail', () => {
    TRACKS.forEach((track) => player.failingSoundIds.add(track.id));
    playRadio();
    runFor(5);
    expect(listStartedTracks()).toEqual(TRACK_IDS);
  });

  it('is a quarter as loud 40 m from the loudspeaker', () => {
    showIsland(40);
    updateSettings({ radioVolume: 1, isLoudspeakerOn: true });
    playRadio();
    expect(player.getAudibleVolumes().firstLight).toBeCloseTo(0.25);
  });
});

describe('the ambience', () => {
  it('plays the other loops when one fails to load', () => {
    player.failingSoundIds.add('woodland');
    runFor(5);
    expect(Object.keys(player.getAudibleVolumes())).toEqual(['lodgeDay']);
  });

  it('includes the ants when the camera is close to the queen', () => {
    const { toX, toY } = colony.farm.queen!;
    updateColonyView({ sceneWidthPt: 390, camera: { centerX: toX, centerY: toY, scale: 10 } });
    runFor(3);
    expect(player.getAudibleVolumes().ants).toBeGreaterThan(0);
  });

  it('includes the surf when the camera is at sea', () => {
    showIsland(400);
    runFor(3);
    expect(player.getAudibleVolumes().shore).toBe(0.7);
  });

  it('plays the mister once when the farm is misted', () => {
    applyCommand(colony, { type: 'mistFarm' });
    runFor(3);
    expect(player.startedSoundIds.filter((soundId) => soundId === 'mister')).toHaveLength(1);
  });

  it('plays thunder once when lightning strikes', () => {
    const station = showIsland(0);
    applyCommand(colony, { type: 'triggerLightning', ...station });
    runFor(3);
    expect(player.startedSoundIds.filter((soundId) => soundId === 'thunderNear')).toHaveLength(1);
  });
});

describe('the lifecycle', () => {
  it('silences everything as soon as the app is away', () => {
    playRadio();
    appState.setActive(false);
    expect(player.getAudibleVolumes()).toEqual({});
  });

  it('starts nothing while the app is away', () => {
    appState.setActive(false);
    playRadio();
    expect(player.startedSoundIds).toEqual([]);
  });

  it('continues the track on return without restarting it', () => {
    playRadio();
    appState.setActive(false);
    appState.setActive(true);
    runFor(1);
    expect([player.getAudibleVolumes().firstLight, listStartedTracks()]).toEqual([0.5, ['firstLight']]);
  });

  it('continues the ambience on return', () => {
    runFor(3);
    appState.setActive(false);
    appState.setActive(true);
    expect(Object.keys(player.getAudibleVolumes())).toEqual(['lodgeDay', 'woodland']);
  });

  it('releases every channel when it stops', () => {
    playRadio();
    stopSoundscape();
    expect(player.getChannelCount()).toBe(0);
  });
});

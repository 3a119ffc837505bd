import type { SoundPlayer } from './audio';
import type { Graphics } from './graphics';
import type { Posture } from './layout';
import type { SaveStore } from './saveStore';
import type { Rectangle } from './scene';

export type Unsubscribe = () => void;

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Writes into the export directory. */
export interface FileWriter {
  /** Returns the file's URI. Throws on failure, and may then leave a partial file. */
  writeFile(fileName: string, content: string | Uint8Array): string;
  /** Deletes every file in the export directory. */
  deleteFiles(): void;
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves when the sheet closes, also when the user cancels. anchor positions the popover on iPad. */
  shareFile(uri: string, options: { mimeType: string; anchor?: Rectangle }): Promise<void>;
}

export interface PostureSource {
  /** Returns the same object until the posture changes. */
  getPosture(): Posture;
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Haptics {
  playHeavyImpact(): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin; never decreases. */
  getMonotonicMs(): number;
  /** Calls callback once before the next display frame. */
  requestFrame(callback: () => void): Unsubscribe;
}

export interface AppStateSource {
  /** False in both the 'background' state and the iOS 'inactive' state. */
  isActive(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Services {
  saveStore: SaveStore;
  settingsStorage: SettingsStorage;
  fileWriter: FileWriter;
  shareSheet: ShareSheet;
  postureSource: PostureSource;
  soundPlayer: SoundPlayer;
  graphics: Graphics;
  haptics: Haptics;
  clock: Clock;
  appState: AppStateSource;
  /** The device's form factor at launch, which decides the layout until the window has a size. */
  isTabletDevice: boolean;
  createUuid(): string;
}

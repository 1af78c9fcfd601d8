import type { LocalDate } from '@coach/domain';
import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { SqlDatabase } from './database';
import type { Microphone } from './microphone';
import type { PhotoSource, PickedPhoto } from './photos';
import type { Player } from './player';

export interface Keychain {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  minimumDate: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Called when a picker that is a dialog has closed. */
  onClose: () => void;
}

/** Everything that the app needs from outside JavaScript. An entry point hands it to AppRoot. */
export interface Device {
  apiUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  clock: Clock;
  createId: () => string;
  /** The phone's languages, the preferred one first. */
  listLanguageCodes(): string[];
  keychain: Keychain;
  openDatabase(fileName: string): SqlDatabase;
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  playHaptic(kind: HapticKind): void;
  player: Player;
  microphone: Microphone;
  pickPhoto(source: PhotoSource): Promise<PickedPhoto>;
  /** Prints html to a PDF and opens the share sheet. */
  sharePdf(html: string): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}

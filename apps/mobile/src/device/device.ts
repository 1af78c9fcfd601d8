import type { LocalDate } from '@coach/domain';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { SqlDatabase } from './database';
import type { PickedFile } from './files';
import type { Microphone } from './microphone';
import type { Notifications } from './notifications';
import type { PhotoSource, PickedPhoto } from './photos';
import type { Player } from './player';
import type { Sharing } from './sharing';
import type { WidgetEntry } from './widget';

export interface Keychain {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  /** Called when a picker that is a dialog has closed. */
  onClose: () => void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  minimumDate: LocalDate;
}

/** Everything that the app needs from outside JavaScript. An entry point hands it to AppRoot. */
export interface Device {
  apiUrl: string;
  /** MAJOR.MINOR.PATCH. The server can refuse requests from a version below its minimum. */
  appVersion?: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  clock: Clock;
  createId: () => string;
  /** The phone's languages, the preferred one first. */
  listLanguageCodes(): string[];
  /** The ISO 3166-1 alpha-2 code of the phone's region setting. */
  getRegion(): string | undefined;
  keychain: Keychain;
  openDatabase(fileName: string): SqlDatabase;
  /** Closes the database and removes its file. */
  deleteDatabase(fileName: string): void;
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  playHaptic(kind: HapticKind): void;
  player: Player;
  microphone: Microphone;
  /** Opens the system's file picker. Undefined when it is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  pickPhoto(source: PhotoSource): Promise<PickedPhoto>;
  /** Prints html to a PDF and opens the share sheet. */
  sharePdf(html: string): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Its value is HH:MM. */
  TimePicker: ComponentType<PickerProps<string>>;
  billing: Billing;
  notifications: Notifications;
  sharing: Sharing;
  /** Replaces what the home-screen widget shows. entries are in date order. */
  updateWidget(entries: WidgetEntry[]): Promise<void>;
}

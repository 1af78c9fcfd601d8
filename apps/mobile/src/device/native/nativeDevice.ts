import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { getCountry, getLocales } from 'react-native-localize';
import type { SqlDatabase } from '@/device/database';
import type { Device, HapticKind } from '@/device/device';
import { nativeBilling } from './nativeBilling';
import { nativeClock } from './nativeClock';
import { NativeDatePicker, NativeTimePicker } from './NativeDatePicker';
import { nativeKeychain } from './nativeKeychain';
import { createNativeMicrophone } from './nativeMicrophone';
import { NativeWebSocket, subscribeToNetwork } from './nativeNetwork';
import { createNativeNotifications } from './nativeNotifications';
import { pickPhoto } from './nativePhotos';
import { createNativePlayer } from './nativePlayer';
import { nativeSharing, sharePdf } from './nativeSharing';
import { registerWordWidget } from './widget/wordWidget';

/** One connection for each file, since a file can be deleted only when every connection to it is closed. */
const connections = new Map<string, SQLiteDatabase>();

function getConnection(fileName: string): SQLiteDatabase {
  // After a runtime reload on Android, expo-sqlite's cache can return a closed connection (expo/expo#48999).
  const connection = connections.get(fileName) ?? openDatabaseSync(fileName, { useNewConnection: true });
  connections.set(fileName, connection);
  return connection;
}

function deleteDatabase(fileName: string): void {
  getConnection(fileName).closeSync();
  connections.delete(fileName);
  deleteDatabaseSync(fileName);
}

function openDatabase(fileName: string): SqlDatabase {
  const database = getConnection(fileName);
  return {
    run: (statement, parameters = []) => void database.runSync(statement, parameters),
    query: (statement, parameters = []) => database.getAllSync(statement, parameters),
  };
}

function playHaptic(kind: HapticKind): void {
  if (kind === 'selection') void selectionAsync();
  else void notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}

export function createNativeDevice(): Device {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version,
    fetch,
    WebSocket: NativeWebSocket,
    clock: nativeClock,
    createId: randomUUID,
    listLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
    getRegion: getCountry,
    keychain: nativeKeychain,
    openDatabase,
    deleteDatabase,
    subscribeToNetwork,
    playHaptic,
    player: createNativePlayer(),
    microphone: createNativeMicrophone(),
    pickFile: async () => (await File.pickFileAsync()).result ?? undefined,
    pickPhoto,
    sharePdf,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
    billing: nativeBilling,
    notifications: createNativeNotifications(),
    sharing: nativeSharing,
    updateWidget: registerWordWidget(),
  };
}

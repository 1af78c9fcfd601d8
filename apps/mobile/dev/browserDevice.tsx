import type { Device } from '@/device/device';
import { pickPhoto } from '@/device/native/nativePhotos';
import { browserMicrophone, browserPlayer } from './browserAudio';
import { loadBrowserDatabases } from './browserDatabases';

export async function createBrowserDevice(): Promise<Device> {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    fetch: fetch.bind(window),
    WebSocket,
    clock: { now: () => new Date(), getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone },
    createId: () => crypto.randomUUID(),
    listLanguageCodes: () => navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
    keychain: {
      getItem: (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    openDatabase: await loadBrowserDatabases(),
    subscribeToNetwork(listener) {
      window.ononline = window.onoffline = () => listener(navigator.onLine);
      listener(navigator.onLine);
      return () => (window.ononline = window.onoffline = null);
    },
    playHaptic: () => undefined,
    player: browserPlayer,
    microphone: browserMicrophone,
    pickPhoto,
    sharePdf: async (html) => void open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
    DatePicker: ({ label, value, minimumDate, onChange }) => (
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        min={minimumDate}
        max="2999-12-31"
        required
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    ),
  };
}

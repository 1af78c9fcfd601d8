import type { Device } from '@/device/device';
import { pickPhoto } from '@/device/native/nativePhotos';
import { browserMicrophone, browserPlayer } from './browserAudio';
import { loadBrowserDatabases } from './browserDatabases';
import { browserSharing } from './browserSharing';
import { createTestCardBilling } from './testCardBilling';

const CARD_PROMPT =
  'Test card. 4242 4242 4242 4242 is approved; 4000 0000 0000 0002 and 4000 0000 0000 9995 are declined.';

const clock: Device['clock'] = {
  now: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
const createId = (): string => crypto.randomUUID();

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function createBrowserDevice(): Promise<Device> {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    fetch: fetch.bind(window),
    WebSocket,
    clock,
    createId,
    listLanguageCodes: () => navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
    getRegion: () => new Intl.Locale(navigator.language).region,
    keychain: {
      getItem: (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    ...(await loadBrowserDatabases()),
    subscribeToNetwork(listener) {
      window.ononline = window.onoffline = () => listener(navigator.onLine);
      listener(navigator.onLine);
      return () => (window.ononline = window.onoffline = null);
    },
    playHaptic: () => undefined,
    player: browserPlayer,
    microphone: browserMicrophone,
    pickFile,
    pickPhoto,
    sharePdf: async (html) => void open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
    billing: createTestCardBilling({
      clock,
      createId,
      askCardNumber: () => prompt(CARD_PROMPT, '4242 4242 4242 4242'),
      openSubscriptionSettings: async () => alert("On a phone, this opens the store's subscription settings."),
    }),
    // The dev server prints each push message.
    notifications: {
      hasPermission: async () => localStorage.getItem('pushToken') !== null,
      requestPermission: async () => localStorage.setItem('pushToken', `ExpoPushToken[${createId()}]`),
      getPushToken: async () => localStorage.getItem('pushToken') ?? '',
      subscribeToTaps: () => () => undefined,
    },
    sharing: browserSharing,
    updateWidget: async () => undefined,
    TimePicker: ({ label, value, onChange }) => (
      <input
        type="time"
        aria-label={label}
        defaultValue={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    ),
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

import { getTimeZone } from 'react-native-localize';
import type { Clock } from '@/device/clock';

/** Keyed by the system's name, since constructing an Intl.DateTimeFormat is too slow for every render. */
const intlTimeZones = new Map<string, string>();

export const nativeClock: Clock = {
  now: () => new Date(),
  // Hermes on iOS can reject an alias, such as Asia/Kolkata, until Intl has itself reported it as the default.
  getTimeZone() {
    const systemTimeZone = getTimeZone();
    const timeZone = intlTimeZones.get(systemTimeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
    intlTimeZones.set(systemTimeZone, timeZone);
    return timeZone;
  },
};

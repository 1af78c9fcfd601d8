import type { Device } from '@/device/device';

/** Call while the bundle loads: Android also runs the bundle with no screen, only to redraw the widget. */
export function registerWordWidget(): Device['updateWidget'];

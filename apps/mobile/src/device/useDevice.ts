import { createRequiredContext } from '@/createRequiredContext';
import type { Device } from './device';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');

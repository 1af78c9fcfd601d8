import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import type { Device } from './device/device';
import { DeviceContext } from './device/useDevice';

interface AppRootProps {
  device: Device;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ device, routes }: AppRootProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { createNativeDevice } from './device/native/nativeDevice';
import { ReloadOnNewActivity } from './device/native/ReloadOnNewActivity';

void preventAutoHideAsync();

const device = createNativeDevice();
const routes = require.context('./app');

registerRootComponent(() => (
  <ReloadOnNewActivity>
    <AppRoot device={device} routes={routes} />
  </ReloadOnNewActivity>
));

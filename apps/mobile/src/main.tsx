import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { createNativeDevice } from './device/native/nativeDevice';

void preventAutoHideAsync();

const device = createNativeDevice();
const routes = require.context('./app');

registerRootComponent(() => <AppRoot device={device} routes={routes} />);

import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { createBrowserDevice } from './browserDevice';

const routes = require.context('../src/app');

void createBrowserDevice().then((device) => {
  // The startup benchmark times from here.
  performance.mark('deviceReady');
  registerRootComponent(() => <AppRoot device={device} routes={routes} />);
});

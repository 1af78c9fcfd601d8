import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { createBrowserDevice } from './browserDevice';

const routes = require.context('../src/app');

void createBrowserDevice().then((device) => {
  registerRootComponent(() => <AppRoot device={device} routes={routes} />);
});

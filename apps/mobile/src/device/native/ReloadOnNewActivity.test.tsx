import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { ReloadOnNewActivity } from './ReloadOnNewActivity';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('reloads the runtime only at the second mount on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<ReloadOnNewActivity />).unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  render(<ReloadOnNewActivity />);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

// NativeWebSocket extends the global, which on a phone is React Native's class.
globalThis.WebSocket = ReactNativeWebSocket;
const { NativeWebSocket, subscribeToNetwork } = jest.requireActual('./nativeNetwork');

it('reads the network state again on a return to the foreground', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false }).mockResolvedValueOnce({ isConnected: true });
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;

  appStateListener('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});

it('closes a socket that opens after close() was called', () => {
  const socket = new NativeWebSocket('ws://localhost');
  socket.close(1000);

  DeviceEventEmitter.emit('websocketOpen', { id: NativeModules.WebSocketModule.connect.mock.lastCall.at(-1) });

  expect(socket.readyState).toBe(WebSocket.CLOSING);
});

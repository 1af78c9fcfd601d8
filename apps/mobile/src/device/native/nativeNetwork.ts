import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // isInternetReachable is false on a school network that blocks Android's connectivity check.
  const reportState = ({ isConnected }: NetworkState): void => listener(isConnected ?? true);
  const refreshState = (): void => void getNetworkStateAsync().then(reportState, () => listener(true));
  refreshState();
  const subscriptions = [
    addNetworkStateListener(reportState),
    // Android can block the network of a background app, and expo-network has no event for the end of that.
    AppState.addEventListener('change', (state) => state === 'active' && refreshState()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** React Native on Android ignores close() during the handshake, and would leave the socket open. */
export class NativeWebSocket extends WebSocket {
  override close(code?: number, reason?: string): void {
    if (this.readyState === WebSocket.CONNECTING) this.addEventListener('open', () => super.close(code, reason));
    super.close(code, reason);
  }
}

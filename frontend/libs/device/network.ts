import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports whether the device has any network, now and at each change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (state: NetworkState) => onChange(state.isConnected !== false);
  getNetworkStateAsync().then(report, () => onChange(true));
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}

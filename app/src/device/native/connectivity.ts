import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import type { Connectivity } from '../device';

export const connectivity: Connectivity = {
  onOnlineChange(listener) {
    let hasReported = false;
    // An unknown state counts as online, so that requests are still sent.
    function reportState({ isConnected }: { isConnected?: boolean }): void {
      hasReported = true;
      listener(isConnected !== false);
    }
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      .catch(() => ({}))
      .then((state) => hasReported || reportState(state));
    return () => subscription.remove();
  },
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

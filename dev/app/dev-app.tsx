import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App, type AppProps } from '../../app/src/app';
import { observable } from '../../app/src/data/observable';
import { useObservable } from '../../app/src/data/use-runtime';
import { LocationSwitch } from './location-switch';
import { type LocationMode, simulateLocation } from './simulated-location';

const locationMode = observable<LocationMode>('venue');

/** The app with a simulated location. The switch is laid out below the app, so it covers nothing. */
export function DevApp({ device, ...props }: AppProps): ReactNode {
  const simulatedDevice = useMemo(() => simulateLocation(device, locationMode.get), [device]);
  const mode = useObservable(locationMode);
  const [isSwitchVisible, setSwitchVisible] = useState(true);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View style={styles.app}>
        <App {...props} device={simulatedDevice} />
      </View>
      {isSwitchVisible && (
        <LocationSwitch mode={mode} onChange={locationMode.set} onHide={() => setSwitchVisible(false)} />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

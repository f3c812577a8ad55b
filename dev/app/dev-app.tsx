import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App, type AppProps } from '../../app/src/app';
import { observable } from '../../app/src/data/observable';
import { useObservable } from '../../app/src/data/use-runtime';
import type { Device } from '../../app/src/device/device';
import { LocationSwitch } from './location-switch';
import { type LocationMode, simulateLocation } from './simulated-location';

const locationMode = observable<LocationMode>('venue');

/** A copy of `device` whose location follows the switch in `DevApp`. */
export const createDevDevice = (device: Device): Device => simulateLocation(device, locationMode.get);

/** The location switch is laid out below the app, so it covers nothing. */
export function DevApp(props: AppProps): ReactNode {
  const mode = useObservable(locationMode);
  const [isSwitchVisible, setSwitchVisible] = useState(true);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View style={styles.app}>
        <App {...props} />
      </View>
      {isSwitchVisible && (
        <LocationSwitch mode={mode} onChange={locationMode.set} onHide={() => setSwitchVisible(false)} />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

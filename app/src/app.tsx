import type { Endpoint } from '@campus/core/api/endpoint';
import { getConfig } from '@campus/core/features/config/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Runtime } from './data';
import { RuntimeProvider } from './data/runtime-provider';
import type { Device, Unsubscribe } from './device/device';
import { features } from './features';
import { createCrashReporter } from './features/crashes/crash-reporter';
import { runtimeOn } from './runtime';
import { CampusGate, type CampusGateProps } from './shell/campus-gate';
import { type Host, HostContext } from './shell/host';
import { Navigator } from './shell/navigator';
import { type ImageView, PictureSource } from './ui';

export interface AppProps extends CampusGateProps, Pick<Host, 'map' | 'reload'> {
  device: Device;
  ImageView?: ImageView;
  /** Reports the errors that no error boundary catches, such as those in event handlers. */
  subscribeToErrors?: (listener: (error: unknown) => void) => Unsubscribe;
}

// With no metrics at all, nothing would be drawn until the first layout.
const initialMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Starts loading Home's data, from the disk or the server, so that the I/O overlaps the navigator's render. */
async function startApp(device: Device): Promise<Runtime> {
  const runtime = await runtimeOn(device);
  const endpoints: Endpoint[] = [getConfig, ...features.flatMap(({ prefetch = [] }) => prefetch)];
  for (const endpoint of endpoints)
    void runtime.client.prefetchQuery(runtime.publicCache.optionsFor(endpoint, {}));
  return runtime;
}

export function App({ device, map, ImageView, reload, subscribeToErrors, ...gate }: AppProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => void startApp(device).then(setRuntime), [device]);
  const host = useMemo(
    () => runtime && { features, map, reload, onCrash: createCrashReporter(runtime) },
    [runtime, map, reload],
  );
  useEffect(
    () => subscribeToErrors?.((error) => host?.onCrash(error, 'Uncaught')),
    [subscribeToErrors, host],
  );
  const pictures = useMemo(() => ({ serverUrl: device.serverUrl, ImageView }), [device, ImageView]);
  if (!runtime) return null;

  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <RuntimeProvider runtime={runtime}>
        <HostContext value={host}>
          <PictureSource value={pictures}>
            <CampusGate {...gate}>
              <Navigator />
            </CampusGate>
          </PictureSource>
        </HostContext>
      </RuntimeProvider>
    </SafeAreaProvider>
  );
}

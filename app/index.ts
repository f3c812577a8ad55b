import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, createElement } from 'react';
import { App, type AppProps } from './src/app';
import { runBackgroundWork } from './src/background-work';
import type { Device } from './src/device/device';
import { registerBackgroundTask } from './src/device/native/background-task';
import { CachedImage } from './src/device/native/cached-image';
import { nativeMap } from './src/device/native/map-view';
import { createNativeDevice } from './src/device/native/native-device';
import { subscribeToUncaughtErrors } from './src/device/native/uncaught-errors';

interface EntryOptions {
  Root?: ComponentType<AppProps>;
  /** The screens and the background task both get the result, so they share one runtime. */
  wrapDevice?: (device: Device) => Device;
}

/** The phone entry point. `npm run campus -- phone` generates the call, with one campus's `build` and base map. */
export function registerApp(
  build: PhoneBuild,
  loadBaseMap: () => unknown,
  { Root = App, wrapDevice = (device) => device }: EntryOptions = {},
): void {
  void SplashScreen.preventAutoHideAsync();
  const props: AppProps = {
    device: wrapDevice(createNativeDevice(build)),
    map: nativeMap(loadBaseMap),
    ImageView: CachedImage,
    bundledConfig: build.config,
    subscribeToErrors: subscribeToUncaughtErrors,
    onReady: SplashScreen.hide,
  };
  registerBackgroundTask(() => runBackgroundWork(props.device));
  registerRootComponent(() => createElement(Root, props));
}

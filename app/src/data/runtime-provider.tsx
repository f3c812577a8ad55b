import { MINUTE } from '@campus/core/campus-time';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import type { Unsubscribe } from '../device/device';
import type { Runtime } from './runtime';
import { RuntimeContext } from './use-runtime';

function keepTime({ device, clock }: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    clock.set(device.now());
    timer = setTimeout(tick, MINUTE - (device.now() % MINUTE));
  }
  tick();
  // Timers stand still while the app is in the background.
  const stopWatching = device.connectivity.onForegroundChange(tick);
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

/** Erases expired personal replies now, and whenever the app enters or leaves the foreground. */
function startSweepingPersonalCache({ device, personalCache }: Runtime): Unsubscribe {
  const sweepCache = (): void => void personalCache.get().sweep();
  sweepCache();
  return device.connectivity.onForegroundChange(sweepCache);
}

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const { connectivity } = runtime.device;

  useLayoutEffect(
    () => connectivity.onOnlineChange((online) => onlineManager.setOnline(online)),
    [connectivity],
  );
  useEffect(() => connectivity.onForegroundChange((shown) => focusManager.setFocused(shown)), [connectivity]);
  useEffect(() => keepTime(runtime), [runtime]);
  useEffect(() => startSweepingPersonalCache(runtime), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.client}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

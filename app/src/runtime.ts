import { type Runtime, startRuntime } from './data/runtime';
import type { Device } from './device/device';
import { features } from './features';

const started = new WeakMap<Device, Promise<Runtime>>();

/** The screens and the background task share one runtime, so that they never race to refresh the session. */
export function runtimeOn(device: Device): Promise<Runtime> {
  const runtime =
    started.get(device) ??
    startRuntime(
      device,
      features.flatMap(({ keptUntilSignOut = [] }) => keptUntilSignOut),
    );
  started.set(device, runtime);
  return runtime;
}

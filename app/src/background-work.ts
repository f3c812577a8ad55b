import { getConfig } from '@campus/core/features/config/contract';
import { verdictOn } from './data';
import type { Device } from './device/device';
import { features } from './features';
import { runtimeOn } from './runtime';

/** Renews the caches and runs each feature's work, with no screen. It rejects only if the server is out of reach. */
export async function runBackgroundWork(device: Device): Promise<void> {
  const runtime = await runtimeOn(device);
  await runtime.personalCache.get().sweep();
  const config = await runtime.renew(getConfig, {});
  const roles = runtime.session.state().profile?.roles;
  await Promise.all(
    features
      .flatMap(({ offline = [] }) => offline)
      .filter((endpoint) => verdictOn(endpoint, config, roles) === 'open')
      .map((endpoint) => runtime.renew(endpoint, {}).catch(console.warn)),
  );
  for (const { backgroundWork } of features) await backgroundWork?.(runtime).catch(console.warn);
}

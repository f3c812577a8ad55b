import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { registerApp as registerRoot } from '../../app/index';
import { createDevDevice, DevApp } from './dev-app';

export function registerApp(build: PhoneBuild, loadBaseMap: () => unknown): void {
  registerRoot(build, loadBaseMap, { Root: DevApp, wrapDevice: createDevDevice });
}

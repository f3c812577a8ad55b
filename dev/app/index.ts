import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { registerApp as registerRoot } from '../../app/index';
import { DevApp } from './dev-app';

export function registerApp(build: PhoneBuild, loadBaseMap: () => unknown): void {
  registerRoot(build, loadBaseMap, DevApp);
}

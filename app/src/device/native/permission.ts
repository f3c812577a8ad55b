import type { Permission } from '../device';

/** Android 13 reports `denied` for notifications before the first prompt, so `canAskAgain` decides. */
export function toPermission({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

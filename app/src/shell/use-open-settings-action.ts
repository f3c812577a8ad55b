import { useDevice } from '../data';
import { type Action, toast } from '../ui';

/** A browser can't open its settings, so there the action names the `permission` to allow. */
export function useOpenSettingsAction(
  permission: 'precise location' | 'notifications' | 'exact alarms',
): Action {
  const { links } = useDevice();
  return {
    label: 'Open settings',
    async onPress() {
      const opened = await links.openSettings(permission === 'exact alarms' ? 'exact-alarms' : 'app');
      if (!opened) toast.info(`Allow ${permission} in your browser's settings for this site.`);
    },
  };
}

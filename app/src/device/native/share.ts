import { Platform, Share } from 'react-native';
import type { Device } from '../device';

export const shareLink: Device['share'] = async ({ title, url }) => {
  // Android ignores `url`.
  const { action } = await Share.share(
    Platform.OS === 'ios' ? { title, url } : { title, message: `${title}\n${url}` },
  );
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
};

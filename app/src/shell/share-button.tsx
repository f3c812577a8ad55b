import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice } from '../data';
import { IconButton } from '../ui';
import { APP_PATH } from './router';
import { useShare } from './use-share';

/** Shares a link to the screen at `path`. It opens in the app where that is installed, and otherwise on the web. */
export function ShareButton({ title, path }: { title: string; path: string }): ReactNode {
  const url = useDevice().serverUrl + APP_PATH + path;
  const share = useShare();
  return <IconButton label="Share" icon={Share} onPress={() => share({ title, url })} />;
}

import { useDevice } from '../data';
import { toast } from '../ui';
import { APP_PATH } from './router';

/** Shares a link to a screen. It opens in the app where that is installed, and otherwise on the web. */
export function useShare(): (screen: { title: string; path: string }) => Promise<void> {
  const { share, serverUrl } = useDevice();
  return async ({ title, path }) => {
    const outcome = await share({ title, url: serverUrl + APP_PATH + path }).catch(() =>
      toast.error("Couldn't share the link."),
    );
    if (outcome === 'copied') toast.success('Link copied');
  };
}

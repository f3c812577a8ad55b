import { useDevice } from '../data';
import { toast } from '../ui';

/** Opens the share sheet, and shows a toast if the link was copied instead or could not be shared. */
export function useShare(): (link: { title: string; url: string }) => Promise<void> {
  const { share } = useDevice();
  return async (link) => {
    const outcome = await share(link).catch(() => toast.error("Couldn't share the link."));
    if (outcome === 'copied') toast.success('Link copied');
  };
}

import { useDevice } from '../data';
import { toast } from '../ui';

/** Hands `url` to the system. Shows `failureMessage` if `url` is null or no app takes it. */
export function useOpenOutside(): (url: string | null, failureMessage: string) => Promise<void> {
  const { links } = useDevice();
  return async (url, failureMessage) => {
    if (url === null || !(await links.openOutside(url))) toast.error(failureMessage);
  };
}

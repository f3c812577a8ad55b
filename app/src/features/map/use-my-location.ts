import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../data';
import type { LocationResult } from '../../device/device';

interface MyLocation {
  /** Undefined before the first request and during each request. */
  result: LocationResult | undefined;
  isLocating: boolean;
  /** Requests the permission if necessary, then one fix. */
  locate: () => Promise<LocationResult>;
}

/** The position is held in memory only. It is never stored or sent. */
export function useMyLocation(): MyLocation {
  const { location } = useDevice();
  const { data, isPending, mutateAsync } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: () => location.locate().catch((): LocationResult => ({ status: 'unavailable' })),
  });
  return { result: data, isLocating: isPending, locate: mutateAsync };
}

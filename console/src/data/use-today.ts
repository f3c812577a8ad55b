import { dateAt, type IsoDate, MINUTE } from '@campus/core/campus-time';
import { useQuery } from '@tanstack/react-query';
import { useCampus } from './use-campus';

/** Returns the campus date, which advances in a tab that is left open overnight. */
export function useToday(): IsoDate {
  const { zone } = useCampus();
  const getToday = (): IsoDate => dateAt(zone, Date.now());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: MINUTE,
    refetchOnWindowFocus: 'always',
  }).data;
}

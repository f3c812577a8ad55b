import { getMySchedule, type Schedule } from '@campus/core/features/schedule/contract';
import { type Query, usePersonal } from '../../data';

export const useSchedule = (): Query<Schedule> => usePersonal(getMySchedule, {});

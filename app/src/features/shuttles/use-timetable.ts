import { getTimetable, type Timetable } from '@campus/core/features/shuttles/contract';
import { type Query, usePublic } from '../../data';

export const useTimetable = (): Query<Timetable> => usePublic(getTimetable, {});

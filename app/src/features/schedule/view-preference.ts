import * as z from 'zod/mini';
import { preference } from '../../data';

export const scheduleViewPreference = preference('schedule-view', z.enum(['day', 'week']), 'day');

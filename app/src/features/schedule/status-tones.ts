import type { ClassSession } from '@campus/core/features/schedule/class-days';
import type { Tone } from '../../ui';

export const statusTones: Record<ClassSession['status'], Tone> = {
  'as-usual': 'brand',
  moved: 'warning',
  'moved-away': 'warning',
  cancelled: 'danger',
};

import { editingEndpoints } from '@campus/core/features/editing/contract';
import { academicCalendarContent } from '@campus/core/features/schedule/content';

export const calendarEndpoints = editingEndpoints(academicCalendarContent);

import SnowIcon from '@mui/icons-material/AcUnitOutlined';
import ClassesIcon from '@mui/icons-material/SchoolOutlined';
import type { Feature } from '../../shell/feature';
import { academicCalendarPage } from './academic-calendar';
import { ClassesPage } from './classes-page';
import { SnowDayPage } from './snow-day-page';

export const schedule: Feature = {
  pages: [
    {
      path: 'classes',
      title: 'Classes',
      icon: ClassesIcon,
      access: 'editor:registrar',
      Component: ClassesPage,
    },
    academicCalendarPage,
    {
      path: 'snow-day',
      title: 'Snow day',
      icon: SnowIcon,
      access: 'editor:registrar',
      Component: SnowDayPage,
    },
  ],
};

import { getTimetableSummary } from '@campus/core/features/shuttles/console-contract';
import BusIcon from '@mui/icons-material/DirectionsBusOutlined';
import type { Feature } from '../../shell/feature';
import { TimetablePage } from './timetable-page';

export const shuttles: Feature = {
  pages: [
    {
      path: 'timetable',
      title: 'Shuttle timetable',
      icon: BusIcon,
      access: getTimetableSummary.access,
      Component: TimetablePage,
    },
  ],
};

import { findStudent, getAttendance } from '@campus/core/features/check-in/desk-contract';
import DeskIcon from '@mui/icons-material/BadgeOutlined';
import AttendanceIcon from '@mui/icons-material/BarChartOutlined';
import type { Feature } from '../../shell/feature';
import { AttendancePage } from './attendance-page';
import { DeskPage } from './desk-page';

export const checkIn: Feature = {
  pages: [
    {
      path: 'attendance',
      title: 'Attendance',
      icon: AttendanceIcon,
      access: getAttendance.access,
      Component: AttendancePage,
    },
    { path: 'desk', title: 'Student desk', icon: DeskIcon, access: findStudent.access, Component: DeskPage },
  ],
};

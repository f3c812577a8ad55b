import HealthIcon from '@mui/icons-material/MonitorHeartOutlined';
import type { Feature } from '../../shell/feature';
import { HealthPage } from './health-page';

export const dataHealth: Feature = {
  pages: [{ path: '', title: 'Data health', icon: HealthIcon, access: 'editor', Component: HealthPage }],
};

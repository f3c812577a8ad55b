import PeopleIcon from '@mui/icons-material/ManageAccountsOutlined';
import type { Feature } from '../../shell/feature';
import { GrantsPage } from './grants-page';

export const grants: Feature = {
  pages: [{ path: 'editors', title: 'Editors', icon: PeopleIcon, access: 'admin', Component: GrantsPage }],
};

import { flagContent } from '@campus/core/features/config/contract';
import FlagIcon from '@mui/icons-material/ToggleOnOutlined';
import type { Feature } from '../../shell/feature';
import { FlagsPage } from './flags-page';

export const flags: Feature = {
  pages: [
    { path: 'flags', title: 'Features', icon: FlagIcon, access: flagContent.access, Component: FlagsPage },
  ],
};

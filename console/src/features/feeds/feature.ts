import FeedIcon from '@mui/icons-material/RssFeed';
import type { Feature } from '../../shell/feature';
import { FeedsPage } from './feeds-page';

export const feeds: Feature = {
  pages: [{ path: 'feeds', title: 'Feeds', icon: FeedIcon, access: 'editor', Component: FeedsPage }],
};

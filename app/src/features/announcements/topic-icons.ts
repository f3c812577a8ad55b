import type { Topic } from '@campus/core/features/announcements/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trophy from 'lucide-react-native/icons/trophy';
import type { IconShape } from '../../ui';

export const topicIcons: Record<Topic, IconShape> = {
  news: Newspaper,
  athletics: Trophy,
  classes: GraduationCap,
};

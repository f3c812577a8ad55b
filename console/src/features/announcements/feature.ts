import { announcementContent } from '@campus/core/features/announcements/content';
import { topicNames } from '@campus/core/features/announcements/contract';
import AnnouncementIcon from '@mui/icons-material/CampaignOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { AnnouncementForm } from './announcement-form';

export const announcements: Feature = {
  pages: [
    contentResource({
      type: announcementContent,
      title: 'Announcements',
      singular: 'announcement',
      icon: AnnouncementIcon,
      description:
        'Short notices that each phone shows once as a notification. They are not an emergency channel.',
      row: ({ title, topic, body }) => ({ title, details: [topicNames[topic], body] }),
      sort: { field: 'updatedAt', order: 'DESC' },
      filters: [choiceFilter('Topic', 'topic', topicNames)],
      defaults: () => ({ topic: 'news' as const }),
      Form: AnnouncementForm,
    }),
  ],
};

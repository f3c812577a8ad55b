import { audienceNames } from '@campus/core/audience';
import { resourceContent } from '@campus/core/features/resources/content';
import LinkIcon from '@mui/icons-material/LinkOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { ResourceForm } from './resource-form';

export const resources: Feature = {
  pages: [
    contentResource({
      type: resourceContent,
      title: 'Resource links',
      singular: 'link',
      icon: LinkIcon,
      description:
        'Links to campus services. The app lists them by group and title, and puts the first three that are only for alumni on their Home.',
      row: ({ title, group, audiences, url }) => ({
        title,
        details: [group, audiences.map((audience) => audienceNames[audience]).join(', ') || 'Everyone', url],
      }),
      sort: { field: 'group', order: 'ASC' },
      filters: [choiceFilter('Audience', 'audiences', audienceNames)],
      defaults: () => ({ audiences: [] }),
      uploadKind: 'resources',
      Form: ResourceForm,
    }),
  ],
};

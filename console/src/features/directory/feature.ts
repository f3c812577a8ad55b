import { directoryContent } from '@campus/core/features/directory/content';
import ContactsIcon from '@mui/icons-material/ContactsOutlined';
import { contentResource } from '../../content/content-resource';
import { choiceFilter } from '../../content/filters';
import type { Feature } from '../../shell/feature';
import { DirectoryForm } from './directory-form';

export const directory: Feature = {
  pages: [
    contentResource({
      type: directoryContent,
      title: 'Directory',
      singular: 'entry',
      icon: ContactsIcon,
      description:
        'Faculty, staff and departments. Anyone can read the directory, so leave out students and people who asked not to be listed.',
      row: ({ kind, name, title, department, email }) => ({
        title: name,
        details: [kind === 'department' && 'Department', title, department, email],
      }),
      sort: { field: 'name', order: 'ASC' },
      filters: [choiceFilter('Kind', 'kind', { person: 'People', department: 'Departments' })],
      defaults: () => ({ kind: 'person' as const }),
      uploadKind: 'directory',
      Form: DirectoryForm,
    }),
  ],
};

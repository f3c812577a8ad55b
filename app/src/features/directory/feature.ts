import BookUser from 'lucide-react-native/icons/book-user';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    Directory: NoParams;
    Contact: { id: string };
  }
}

export const directory: AppFeature = {
  screens: {
    Directory: {
      path: 'directory',
      title: 'Directory',
      load: async () => (await import('./directory-screen')).DirectoryScreen,
    },
    Contact: {
      path: 'directory/:id',
      title: 'Contact',
      load: async () => (await import('./contact-screen')).ContactScreen,
    },
  },
  menu: [{ screen: 'Directory', icon: BookUser, group: 'campus' }],
  search: [
    {
      title: 'People and departments',
      icon: BookUser,
      load: async () => (await import('./use-directory-search')).useDirectoryHits,
    },
  ],
};

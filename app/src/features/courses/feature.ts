import { getCourses } from '@campus/core/features/courses/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { Guard } from '../../data';
import type { AppFeature } from '../../shell/feature';
import { CoursesCard } from './courses-card';

declare module '../../shell/feature' {
  interface Screens {
    Courses: NoParams;
  }
}

const guard = { access: getCourses.access, offer: 'courses' } satisfies Guard;

export const courses: AppFeature = {
  screens: {
    Courses: {
      ...guard,
      path: 'courses',
      title: 'Courses',
      load: async () => (await import('./courses-screen')).CoursesScreen,
    },
  },
  cards: [{ ...guard, id: 'courses', title: 'Courses', Card: CoursesCard }],
  menu: [{ screen: 'Courses', icon: BookOpen, group: 'mine' }],
  offline: [{ ...getCourses, ...guard }],
};

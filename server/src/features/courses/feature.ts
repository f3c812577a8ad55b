import { course, getCourses } from '@campus/core/features/courses/contract';
import { sortByDueDate } from '@campus/core/features/courses/rules';
import * as z from 'zod/mini';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { upstream } from '../../services/upstream';

export const courses: Feature = {
  routes(context) {
    const source = context.courses;
    if (!source) return [];
    const coursesOf = upstream(context, 'learning system', async (person, signal) =>
      sortByDueDate(z.array(course).parse(await source.coursesOf(person, signal))),
    );
    return [route(getCourses, async ({ viewer }) => ({ items: await coursesOf(viewer) }))];
  },
};

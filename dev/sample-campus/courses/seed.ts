import { addDays, dateAt, instantOf, isoInstant } from '@campus/core/campus-time';
import type { Context } from '@campus/server/context';
import { putSampleRecord } from '../../stand-ins/sources';
import { sampleAccounts } from '../accounts';
import { sampleSections } from '../schedule/sections';
import { sampleTermOn } from '../schedule/terms';

interface Coursework {
  unread: number;
  due?: [title: string, inDays: number, time: string];
  grade?: string;
}

const coursework: Record<string, Coursework> = {
  'CS 240': { unread: 2, due: ['Lab 4: Balanced trees', 0, '23:59'], grade: 'A-' },
  'MATH 221': { unread: 0, due: ['Problem set 5', 1, '17:00'], grade: 'B+' },
  'BIO 150': { unread: 1, due: ['Creek survey report', 4, '12:00'], grade: '91.5%' },
  'HIST 212': { unread: 0, due: ['Essay: A day in Samarkand', 9, '23:59'] },
  'WRIT 105': { unread: 0, due: ['Annotated bibliography', 6, '23:59'], grade: 'A' },
  'CS 370': { unread: 1, due: ['Project 2: A scheduler', 3, '23:59'], grade: 'B' },
  'CS 495': { unread: 0, due: ['Thesis outline', 12, '17:00'] },
  'ECON 201': { unread: 3, due: ['Quiz 3: Elasticity', 2, '09:00'], grade: 'A-' },
};

export async function seedCourses(context: Context): Promise<void> {
  const { zone } = context.campus;
  const today = dateAt(zone, context.clock.now());
  for (const person of ['student', 'studentEmployee', 'lecturer'] as const) {
    const sections = sampleSections.filter(({ students, teachers = [] }) =>
      [...students, ...teachers].includes(person),
    );
    const courses = sections.map(({ crn, code, title, students }) => {
      const { unread = 0, due, grade } = coursework[code] ?? {};
      const isStudent = students.includes(person);
      return {
        id: crn,
        code,
        title,
        term: sampleTermOn(today).name,
        unreadCount: isStudent ? unread : 0,
        nextDueTitle: due?.[0],
        nextDueAt: due && isoInstant(instantOf(zone, addDays(today, due[1]), due[2])),
        grade,
        gradeReleased: isStudent,
        externalUrl: `https://learn.wrenfield.example/courses/${crn}`,
      };
    });
    await putSampleRecord(context, 'courses', sampleAccounts[person].universityId, courses);
  }
}

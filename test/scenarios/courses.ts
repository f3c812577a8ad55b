import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { putSampleRecord } from '../../dev/stand-ins/sources';
import type { TestCampus } from '../support/campus';

export async function seedCourse(campus: TestCampus) {
  const course = {
    id: '1',
    code: 'CS 240',
    title: 'Data Structures',
    term: 'Spring 2027',
    unreadCount: 2,
    nextDueTitle: 'Lab 4',
    nextDueAt: '2027-03-09T22:00:00.000Z',
    grade: 'A-',
    gradeReleased: true,
    externalUrl: `${campus.url}/healthz?course=1`,
  };
  await putSampleRecord(campus.context, 'courses', sampleAccounts.student.universityId, [course]);
  return course;
}

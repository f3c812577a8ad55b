import type { BillingAccount } from '@campus/core/features/billing/contract';
import type { Course } from '@campus/core/features/courses/contract';
import type { Services, Store } from '@campus/server/context';

interface SampleRecords {
  courses: (Course & { gradeReleased?: boolean })[];
  billing: BillingAccount;
}

/** Stores what the stand-in learning system or billing system knows of one person. */
export async function putSampleRecord<System extends keyof SampleRecords>(
  { pool }: Store,
  system: System,
  universityId: string,
  record: SampleRecords[System],
): Promise<void> {
  await pool.query(
    `insert into sample_records values ($1, $2, $3)
     on conflict (system, university_id) do update set record = excluded.record`,
    [system, universityId, JSON.stringify(record)],
  );
}

/** A learning system and a billing system that read sample records from the database. */
export async function createSampleSources({ pool }: Store): Promise<Pick<Services, 'courses' | 'billing'>> {
  await pool.query(`
    create table if not exists sample_records (
      system text, university_id text, record jsonb not null, primary key (system, university_id)
    )`);

  async function read<System extends keyof SampleRecords>(
    system: System,
    universityId: string,
  ): Promise<SampleRecords[System] | undefined> {
    const { rows } = await pool.query<{ record: SampleRecords[System] }>(
      'select record from sample_records where system = $1 and university_id = $2',
      [system, universityId],
    );
    return rows[0]?.record;
  }

  return {
    courses: {
      async coursesOf({ universityId }) {
        const courses = (await read('courses', universityId)) ?? [];
        return courses.map((course) => ({
          ...course,
          grade: course.gradeReleased ? course.grade : undefined,
        }));
      },
    },
    billing: { accountOf: async ({ universityId }) => (await read('billing', universityId)) ?? null },
  };
}

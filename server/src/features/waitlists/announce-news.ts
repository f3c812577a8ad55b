import { randomUUID } from 'node:crypto';
import type { CampusFormat } from '@campus/core/campus-format';
import type { Zone } from '@campus/core/campus-time';
import {
  describeDeadline,
  type Standing,
  getWaitlistAlert,
  type WaitlistAlert,
} from '@campus/core/features/waitlists/rules';
import { sql } from 'kysely';
import { readFlags } from '../../content/flags';
import type { Importing } from '../../imports/import-kind';
import { type AddressedMessage, announceEach } from '../announcements/announce';

interface ChangedStanding extends Omit<Standing, 'offerExpiresAt'> {
  universityId: string;
  course: string;
  offerExpiresAt: Date | null;
  statusBefore: Standing['status'] | null;
  positionBefore: number | null;
}

function wordingOf(
  news: WaitlistAlert,
  course: string,
  { position, offerExpiresAt }: Standing,
  zone: Zone,
  format: CampusFormat,
): { title: string; body: string } {
  if (news === 'moved-up')
    return { title: `You moved up the ${course} waitlist`, body: `You are now number ${position}.` };
  if (news === 'enrolled')
    return {
      title: `You're enrolled in ${course}`,
      body: "You're off the waitlist, and the class is in your schedule.",
    };
  const deadline = offerExpiresAt ? `by ${describeDeadline(offerExpiresAt, zone, format)}` : 'soon';
  return { title: `A seat is open in ${course}`, body: `Register ${deadline} to take it.` };
}

/** Tells students of the good news in an enrollments import, whose differences are in the table `delta`. */
export async function announceWaitlistNews({ db, campus, reading: { now } }: Importing): Promise<void> {
  if (!(await readFlags(db, now)).waitlistAlerts) return;
  const { rows } = await sql<ChangedStanding>`
    select university_id, status, position, offer_expires_at,
      (was).status as status_before, (was).position as position_before,
      coalesce(record ->> 'code', 'section ' || section) as course
    from delta left join sections using (term, section)
    where outcome in ('added', 'changed') and (status = 'offered' or (was).status <> 'enrolled')
  `.execute(db);

  const { format } = campus;
  const messages = rows.flatMap(
    ({ universityId, course, statusBefore, positionBefore, ...row }): AddressedMessage[] => {
      const after = { ...row, offerExpiresAt: row.offerExpiresAt?.toISOString() ?? null };
      const news = getWaitlistAlert(
        statusBefore && { status: statusBefore, position: positionBefore },
        after,
        now,
      );
      if (!news) return [];
      const path = news === 'enrolled' ? '/schedule' : '/waitlists';
      return [
        {
          universityId,
          key: randomUUID(),
          path,
          flag: 'waitlistAlerts',
          ...wordingOf(news, course, after, campus.zone, format),
        },
      ];
    },
  );
  await announceEach(db, messages, now);
}

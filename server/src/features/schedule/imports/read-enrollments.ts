import { instantOf, isoInstant, type Zone } from '@campus/core/campus-time';
import type { EnrollmentRole } from '@campus/core/features/schedule/contract';
import type { Standing } from '@campus/core/features/waitlists/rules';
import type { Cell } from '../../../imports/copy-rows';
import { type Reading, zoneOf } from '../../../imports/reading';
import { oneOf, wholeNumber } from '../../../imports/table/cells';
import { BadCell, type CellReader, optional, required } from '../../../imports/table/columns';
import { type DateAndTime, dateAndTime } from '../../../imports/table/date-cells';
import { readTableBatches } from '../../../imports/table/read-table';
import { zoneNamed } from '../../../zones';
import type { SectionKey } from '../tables';
import { createKeyReader, sectionColumns } from './section-columns';

const LAST_POSITION = 99_999;

/** Registrars write 0 for someone who is on no waitlist. */
const position: CellReader<number | null> = (cell) => {
  const value = wholeNumber(cell);
  if (value < 0 || value > LAST_POSITION) throw new BadCell(`"${cell}" is not a place on a waitlist.`);
  return value || null;
};

const readDeadline: CellReader<DateAndTime> = (cell, dateOrder) => {
  const { date, time, offset } = dateAndTime(cell, dateOrder);
  if (offset && Number.isNaN(Date.parse(`${date}T${time}${offset}`)))
    throw new BadCell(
      `"${offset}" is not a UTC offset. Write it as -05:00, or leave it out for campus time.`,
    );
  return { date, time, offset };
};

export const enrollmentColumns = {
  universityId: required(
    ['University ID', 'Student ID', 'Person ID', 'EMPLID', 'Banner ID', 'User ID', 'ID'],
    createKeyReader(200),
    'U1234567',
  ),
  ...sectionColumns,
  role: optional(
    ['Role'],
    oneOf({
      student: ['learner', 'auditor'],
      instructor: ['teacher', 'faculty', 'lecturer', 'professor', 'ta', 'teaching assistant'],
    }),
    'student',
  ),
  status: optional(
    ['Status', 'Enrollment status', 'Registration status', 'Waitlist status'],
    oneOf({
      enrolled: ['registered', 'web registered', 'active', 'audit', 'e', 're', 'rw', 'au'],
      waitlisted: ['waitlist', 'wait list', 'wait listed', 'waiting', 'wl'],
      offered: ['offer', 'seat offered', 'notified'],
      dropped: ['withdrawn', 'cancelled', 'canceled', 'deleted', 'inactive', 'expired', 'd', 'dd', 'dw'],
    }),
    'enrolled',
  ),
  position: optional(['Waitlist position', 'Position', 'Wait position'], position),
  offerExpiresAt: optional(
    ['Offer deadline', 'Offer expires', 'Deadline', 'Notification expires'],
    readDeadline,
  ),
};

export interface Enrollment extends SectionKey, Omit<Standing, 'status'> {
  universityId: string;
  role: EnrollmentRole;
  status: Standing['status'] | 'dropped';
}

/** Returns the cells for COPY in the table's column order. `lastCell` is `source`, or the staging table's `gone`. */
export function toEnrollmentCells(row: Enrollment, lastCell: Cell): Cell[] {
  return [
    row.universityId,
    row.term,
    row.section,
    row.role,
    row.status,
    row.position,
    row.offerExpiresAt,
    lastCell,
  ];
}

export async function* readEnrollmentBatches(reading: Reading): AsyncIterable<Enrollment[]> {
  // Resolved on first use, because only a deadline without a UTC offset needs the zone.
  let zone: Zone | undefined;
  function resolveDeadline({ date, time, offset }: DateAndTime): string {
    if (offset) return isoInstant(Date.parse(`${date}T${time}${offset}`));
    zone ??= zoneNamed(zoneOf(reading), reading.now);
    return isoInstant(instantOf(zone, date, time ?? '23:59'));
  }

  const batches = readTableBatches(reading, {
    columns: enrollmentColumns,
    keyOf: ({ universityId, term, section }) =>
      universityId && term && section && `${universityId}:${term}:${section}`,
  });
  for await (const batch of batches) {
    yield batch.map(({ row }) => ({
      universityId: row.universityId,
      term: row.term,
      section: row.section,
      role: row.role ?? 'student',
      status: row.status ?? (row.offerExpiresAt ? 'offered' : row.position ? 'waitlisted' : 'enrolled'),
      position: row.position,
      offerExpiresAt: row.offerExpiresAt && resolveDeadline(row.offerExpiresAt),
    }));
  }
}

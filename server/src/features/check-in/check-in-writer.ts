import type pg from 'pg';

const MAX_BATCH_SIZE = 500;
/** Batches run one at a time, so without a timeout one dead connection would block every later check-in. */
const BATCH_TIMEOUT_MS = 10_000;

// The join leaves out an account deleted a moment ago, which would otherwise fail everyone in the statement.
// The order keeps two instances from deadlocking.
const insertCheckIns = {
  name: 'insert-check-ins',
  query_timeout: BATCH_TIMEOUT_MS,
  text: `
    insert into check_ins (id, user_id, game_id, checked_in_at, lat, lng, points)
    select sent.* from json_to_recordset($1) as sent (
      id uuid, "userId" uuid, "athleticEventId" text, "checkedInAt" timestamptz, lat float8, lng float8, points integer
    ), lateral (select from users where users.id = "userId" for key share) as account
    order by "userId", "athleticEventId"
    on conflict do nothing returning id`,
};

export interface NewCheckIn {
  id: string;
  userId: string;
  athleticEventId: string;
  checkedInAt: string;
  lat: number;
  lng: number;
  points: number;
}

/** Resolves once the row is committed, or with false if the student already has one for that game. */
export type WriteCheckIn = (checkIn: NewCheckIn) => Promise<boolean>;

interface QueuedCheckIn {
  checkIn: NewCheckIn;
  resolve: (stored: boolean) => void;
  reject: (error: unknown) => void;
}

/** A lone check-in is written at once. Those that arrive meanwhile share the next statement and its commit. */
export function checkInWriter(pool: pg.Pool): WriteCheckIn {
  const queue: QueuedCheckIn[] = [];
  let writing = false;

  async function drain(): Promise<void> {
    writing = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const values = [JSON.stringify(batch.map(({ checkIn }) => checkIn))];
        const { rows } = await pool.query<{ id: string }>({ ...insertCheckIns, values });
        const stored = new Set(rows.map(({ id }) => id));
        for (const { checkIn, resolve } of batch) resolve(stored.has(checkIn.id));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    writing = false;
  }

  return (checkIn) =>
    new Promise((resolve, reject) => {
      queue.push({ checkIn, resolve, reject });
      if (!writing) void drain();
    });
}

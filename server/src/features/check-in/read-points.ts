import type { PastCheckIn, PointsBalance } from '@campus/core/features/check-in/contract';
import { sumPoints } from '@campus/core/features/check-in/rules';
import type pg from 'pg';

// A check-in keeps its game's title even when the game has been deleted or unpublished.
const selectCheckIns = {
  name: 'select-check-ins',
  text: `
    select id, game_id as "athleticEventId", points,
      to_char(checked_in_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "checkedInAt",
      (select fields ->> 'title' from games where games.id = game_id) as title
    from check_ins where user_id = $1 order by checked_in_at desc, game_id`,
};

export async function readPoints(pool: pg.Pool, userId: string): Promise<PointsBalance> {
  const { rows: checkIns } = await pool.query<PastCheckIn>({ ...selectCheckIns, values: [userId] });
  return { userId, total: sumPoints(checkIns), updatedAt: checkIns[0]?.checkedInAt ?? null, checkIns };
}

import type { Job } from '../../jobs/jobs';

const expiringTables = ['sessions', 'endedSessions', 'signInAttempts', 'signInCodes', 'dataTickets'] as const;

export const eraseDeadSessions: Job = {
  name: 'erase_dead_sessions',
  repeats: 'hourly',
  async run({ db, clock }) {
    for (const table of expiringTables)
      await db.deleteFrom(table).where('expiresAt', '<=', new Date(clock.now())).execute();
  },
};

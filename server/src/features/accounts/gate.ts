import type { Context } from '../../context';
import type { Gate } from '../../http/gate';
import { editorOf } from '../grants/editors';
import { accessTokens } from './access-tokens';
import { signInAgain } from './users';

export function createGate({ settings, db, clock, hold }: Context): Gate {
  const tokens = accessTokens(settings);
  const endedSessions = hold({
    tables: ['endedSessions'],
    async load() {
      const rows = await db.selectFrom('endedSessions').select('id').execute();
      return new Set(rows.map(({ id }) => id));
    },
  });

  return {
    async viewerOf({ headers: { authorization = '' } }) {
      const viewer = tokens.read(authorization.replace(/^Bearer /i, ''), clock.now());
      if (!viewer || (await endedSessions()).has(viewer.sessionId)) throw signInAgain();
      return viewer;
    },
    editorOf: (viewer) => editorOf(db, viewer),
  };
}

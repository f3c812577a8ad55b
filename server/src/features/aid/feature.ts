import { aidFiguresContent, aidYearContent, firstYearOf } from '@campus/core/features/aid/content';
import { type AidYear, getAidTable } from '@campus/core/features/aid/contract';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { aidImport, figuresKey } from './import-aid';
import { aidFindings, latestAidTable } from './read-aid';
import { createAidTables } from './tables';

export const aid: Feature = {
  migrations: { '0304-aid': { up: createAidTables } },
  routes: (context) => [
    heldRoute(context, getAidTable, ['aidYears', 'aidFigures'], async (_input, now) => ({
      table: await latestAidTable(context.db, now),
    })),
  ],
  content: [
    { type: aidYearContent, keyOf: ({ year }: AidYear) => firstYearOf(year) },
    { type: aidFiguresContent, keyOf: figuresKey },
  ],
  importKinds: [aidImport],
  findings: aidFindings,
};

import type { Instant } from '@campus/core/campus-time';
import type { Finding } from '@campus/core/content/finding';
import { firstYearOf } from '@campus/core/features/aid/content';
import type { AidFigures, AidTable, AidYear } from '@campus/core/features/aid/contract';
import { liveRecords } from '../../content/content-table';
import type { Context } from '../../context';
import type { Db } from '../../db/database';

interface YearOfFigures {
  firstYear: string;
  published: AidYear | undefined;
  figures: AidFigures[];
}

async function yearsLatestFirst(db: Db, now: Instant): Promise<YearOfFigures[]> {
  const [years, rows] = await Promise.all([
    liveRecords(db, 'aidYears', now),
    liveRecords(db, 'aidFigures', now),
  ]);
  const firstYears = [...new Set(rows.map(({ aidYear }) => firstYearOf(aidYear)))].sort().reverse();
  return firstYears.map((firstYear) => ({
    firstYear,
    published: years.find(({ year }) => firstYearOf(year) === firstYear),
    figures: rows.filter(({ aidYear }) => firstYearOf(aidYear) === firstYear),
  }));
}

/** Figures are shown only with their year's disclaimer, so next year's can be loaded ahead of time. */
export async function latestAidTable(db: Db, now: Instant): Promise<AidTable | null> {
  const latest = (await yearsLatestFirst(db, now)).find(({ published }) => published);
  return latest?.published ? { ...latest.published, figures: latest.figures } : null;
}

export async function aidFindings({ db, clock, flags }: Context): Promise<Finding[]> {
  if (!(await flags()).aidEstimator) return [];
  const [latest] = await yearsLatestFirst(db, clock.now());
  if (latest?.published) return [];
  const trouble = latest
    ? {
        title: `The figures for ${latest.firstYear} are not shown`,
        detail: 'Publish that aid year, with its disclaimer, to show them.',
        link: '/aidYears',
      }
    : {
        title: 'The estimator has no figures',
        detail: "Upload the aid office's table.",
        link: '/aidFigures',
      };
  return [{ ...trouble, key: `aid ${trouble.title}`, group: 'Aid estimator', area: 'aid', urgent: false }];
}

import { addDays, dateAt } from '@campus/core/campus-time';
import type { Context } from '@campus/server/context';
import { storePicture } from '@campus/server/features/media/store-picture';
import { writeCsv } from '@campus/server/imports/table/write-csv';
import { importSample } from '../import-sample';
import { details } from './details';
import { type BuildingCode, sampleBuildings } from './list';
import { pictureOf } from './picture';

const headers = [
  'code',
  'name',
  'lat',
  'lng',
  'aliases',
  'kinds',
  'weeklyHours',
  'hours',
  'closures',
  'departments',
  'accessibility',
  'photoUrl',
  'photoAlt',
] as const;

export async function seedBuildings(context: Context): Promise<void> {
  const today = dateAt(context.campus.zone, context.clock.now());
  const closures: Partial<Record<BuildingCode, string>> = {
    MUSEUM: `${today} to ${addDays(today, 2)} Installing a new exhibition`,
    POOL: `${addDays(today, 9)} Pool maintenance`,
  };
  const stored = new Map<string, Promise<string>>();
  const rows = sampleBuildings.map(async (building) => {
    const { code } = building;
    const { svg, alt } = pictureOf(code);
    if (!stored.has(svg)) stored.set(svg, storePicture(context.db, Buffer.from(svg)));
    const row = {
      ...building,
      ...details[code],
      closures: closures[code],
      photoUrl: await stored.get(svg),
      photoAlt: alt,
    };
    return headers.map((header) => row[header]);
  });
  await importSample(
    context,
    'buildings',
    'buildings.csv',
    writeCsv([[...headers], ...(await Promise.all(rows))]),
  );
}

import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { campusFile } from '../../campus-folder';
import { checkSetup, SetupError } from '../../settings';

export interface InitOptions {
  name: string;
  shortName?: string;
  zone: string;
  center: string;
  color: string;
  locale: string;
  currency: string;
}

/** A mortarboard on the brand colour, until the campus supplies its own icon. */
const drawDefaultIcon = (color: string): Buffer =>
  Buffer.from(`<svg width="1024" height="1024" viewBox="-22 -22 140 140" fill="#fff">
    <rect x="-22" y="-22" width="140" height="140" fill="${color}"/>
    <path d="M48 18 90 38 48 58 6 38ZM24 53 48 64.5 72 53V67Q48 86 24 67Z"/>
    <rect x="82" y="38" width="4" height="28" rx="2"/>
  </svg>`);

export async function createCampusDirectory(directory: string, options: InitOptions): Promise<void> {
  const configPath = join(directory, 'campus.json');
  const iconPath = join(directory, 'icon.png');
  const existingPath = [configPath, iconPath].find(existsSync);
  if (existingPath) throw new SetupError(`${existingPath} already exists. Nothing was written.`);

  const [lat, lng] = options.center.split(',').map(parseFloat);
  const campus = checkSetup('these options', campusFile, {
    name: options.name,
    shortName: options.shortName ?? options.name,
    timeZone: options.zone,
    locale: options.locale,
    currency: options.currency.toUpperCase(),
    brandColor: options.color,
    center: { lat, lng },
  });
  await mkdir(join(directory, 'gtfs'), { recursive: true });
  await writeFile(configPath, `${JSON.stringify(campus, null, 2)}\n`);
  await sharp(drawDefaultIcon(campus.brandColor)).toFile(iconPath);
}

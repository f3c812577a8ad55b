import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { campusFile } from '../../campus-directory';
import { drawDefaultIcon } from '../../default-icon';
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

import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { isoDate } from '@campus/core/api/schemas';
import { InvalidArgumentError } from 'commander';
import type { ImportFile } from '../imports/reading';
import { isRegionZoneName, REGION_ZONE_HINT } from '../zones';

/** npm runs scripts from the project's root, and says in INIT_CWD where the command was typed. */
export const typedPath = (value: string): string => resolve(process.env.INIT_CWD ?? '', value);

export function existingFile(value: string): ImportFile {
  const path = typedPath(value);
  if (!existsSync(path)) throw new InvalidArgumentError('There is no such file.');
  return { name: basename(path), path };
}

export function zoneName(value: string): string {
  if (!isRegionZoneName(value)) throw new InvalidArgumentError(`${REGION_ZONE_HINT}.`);
  return value;
}

export function date(value: string): string {
  if (!isoDate.safeParse(value).success) throw new InvalidArgumentError('Write the date as YYYY-MM-DD.');
  return value;
}

export function columnMatch(value: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, field, header] = /^\s*(\w+)\s*=(.+)$/.exec(value) ?? [];
  if (!field || !header) throw new InvalidArgumentError('Write it as field=Header.');
  return { ...earlier, [field]: header };
}

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { campusFormat, type CampusFormat } from '@campus/core/campus-format';
import type { Instant, Zone } from '@campus/core/campus-time';
import { type CampusProfile, campusProfile } from '@campus/core/features/config/contract';
import { buildCallLink } from '@campus/core/features/directory/contact-links';
import * as z from 'zod/mini';
import { systemClock } from './services/clock';
import { checkSetup, type Environment, readEnvironment, SetupError, storageSettings } from './settings';
import { isRegionZoneName, REGION_ZONE_HINT, zoneNamed } from './zones';

function isLocale(locale: string): boolean {
  try {
    return Intl.DateTimeFormat.supportedLocalesOf(locale).length > 0;
  } catch {
    return false;
  }
}

const phoneApp = z.strictObject({
  /** The bundle id, the Android package and the scheme of the sign-in return link. */
  id: z
    .string()
    .check(
      z.regex(
        /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
        'Use a reversed domain of lowercase letters and digits, with no hyphen, such as edu.example.campus',
      ),
    ),
  appleTeamId: z.optional(
    z.string().check(z.regex(/^[A-Z0-9]{10}$/, 'Use the ten characters that Apple gave your team')),
  ),
  androidFingerprints: z.optional(
    z.array(
      z
        .string()
        .check(z.regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Use a SHA-256 fingerprint such as 14:6D:…')),
    ),
  ),
});

export const campusFile = z.strictObject({
  ...campusProfile.shape,
  locale: z.string().check(z.refine(isLocale, 'Use a language tag such as en-US')),
  timeZone: z.string().check(z.refine(isRegionZoneName, REGION_ZONE_HINT)),
  links: z._default(campusProfile.shape.links, {}),
  emergencyNumbers: z
    ._default(campusProfile.shape.emergencyNumbers, [])
    .check(
      z.refine(
        (numbers) => numbers.every(({ phone }) => buildCallLink(phone)),
        'Each "phone" must be a dialable number. Put other text in "note"',
      ),
    ),
  phoneApp: z.optional(phoneApp),
});

/** Everything particular to one university that is not in the database. */
export interface Campus {
  directory: string;
  profile: CampusProfile;
  zone: Zone;
  format: CampusFormat;
  phoneApp: z.infer<typeof phoneApp> | undefined;
}

async function readJson(path: string): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw new SetupError(
      `Can't read ${path}: ${(error as Error).message}\nCAMPUS_DIR names the directory that holds it.`,
    );
  }
}

export async function readCampus(directory: string, now: Instant): Promise<Campus> {
  const path = join(directory, 'campus.json');
  const { timeZone, phoneApp, ...profile } = checkSetup(path, campusFile, await readJson(path));
  const zone = zoneNamed(timeZone, now, profile.locale);
  return { directory, profile, phoneApp, zone, format: campusFormat(zone, profile.locale, profile.currency) };
}

/** Reads the campus that CAMPUS_DIR names, for a command that needs no other setting. */
export function loadCampus(environment: Environment): Promise<Campus> {
  const { CAMPUS_DIR } = readEnvironment(z.pick(storageSettings, { CAMPUS_DIR: true }), environment);
  return readCampus(CAMPUS_DIR, systemClock.now());
}

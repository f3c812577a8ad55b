import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { AdapterHost } from '@campus/core/adapter';
import type { BillingSource } from '@campus/core/features/billing/contract';
import type { CourseSource } from '@campus/core/features/courses/contract';
import * as z from 'zod/mini';
import type { Store } from '../context';
import { type Environment, readEnvironment, secureUrl, SetupError } from '../settings';

type Site = Pick<Store, 'campus' | 'clock'>;
type Factory<Source> = (host: AdapterHost) => Source | Promise<Source>;

function hostOf(environment: Environment, { campus, clock }: Site): AdapterHost {
  const read = (name: string, schema: z.ZodMiniType<string>): string =>
    String(readEnvironment(z.object({ [name]: schema }), environment)[name]);
  return {
    setting: (name, fallback) =>
      read(name, fallback === undefined ? z.string() : z._default(z.string(), fallback)),
    addressSetting: (name) => read(name, secureUrl),
    currency: campus.profile.currency,
    clock,
  };
}

/** A plain word names one of our adapters. Anything else is a path, relative to `campusDirectory`. */
async function importAdapter(name: string, campusDirectory: string): Promise<unknown> {
  // The command line runs from a temporary bundle, where a bare package name would not resolve.
  const path = /^\w+$/.test(name)
    ? createRequire(import.meta.url).resolve(`@campus/adapters/${name}`)
    : resolve(campusDirectory, name);
  return import(/* @vite-ignore */ pathToFileURL(path).href);
}

async function loadAdapter<Source>(
  environment: Environment,
  site: Site,
  setting: string,
  factoryName: string,
): Promise<Source | null> {
  const name = environment[setting];
  if (!name) return null;
  const exported = (await importAdapter(name, site.campus.directory).catch((error: Error) => {
    throw new SetupError(
      `${setting}: can't load "${name}". Our own adapters need "npm run build" first.\n${error.message}`,
    );
  })) as Record<string, Factory<Source> | undefined>;
  const create = exported[factoryName];
  if (!create) throw new SetupError(`${setting}: "${name}" doesn't export ${factoryName}.`);
  return create(hostOf(environment, site));
}

export const coursesFromSettings = (environment: Environment, site: Site): Promise<CourseSource | null> =>
  loadAdapter(environment, site, 'COURSE_SOURCE', 'createCourseSource');

export const billingFromSettings = (environment: Environment, site: Site): Promise<BillingSource | null> =>
  loadAdapter(environment, site, 'BILLING_SOURCE', 'createBillingSource');

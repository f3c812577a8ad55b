import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing, position, requiredText, webUrl } from '../../api/schemas';
import { contentType } from '../../content/content-type';

/** The part of a campus's `campus.json` that the app and the console see. */
export const campusProfile = z.object({
  name: requiredText(120),
  shortName: requiredText(30),
  locale: requiredText(35),
  currency: z.string().check(z.regex(/^[A-Z]{3}$/, 'Use a three-letter code such as USD')),
  brandColor: z.string().check(z.regex(/^#[0-9a-f]{6}$/i, 'Use a colour such as #1A56B0')),
  center: position,
  links: z.object({ billing: z.optional(webUrl), feedback: z.optional(webUrl), privacy: z.optional(webUrl) }),
  emergencyNumbers: z.array(
    z.object({ name: requiredText(80), phone: requiredText(30), note: z.optional(z.string()) }),
  ),
  transitApp: z.optional(
    z.object({
      name: requiredText(60),
      /** The app's own link, where it publishes one. */
      url: z.optional(requiredText(500)),
      appStoreUrl: webUrl,
      playStoreUrl: webUrl,
    }),
  ),
  minimumAppVersion: z.optional(z.string().check(z.regex(/^\d+\.\d+\.\d+$/, 'Use a version such as 1.2.0'))),
});
export type CampusProfile = z.infer<typeof campusProfile>;

const flag = z.catch(z.boolean(), false);

export const config = z.object({
  campus: campusProfile,
  zone: z.object({
    name: z.string(),
    periods: z.readonly(
      z.array(z.object({ from: z.number(), offsetMinutes: z.number(), label: z.string() })),
    ),
  }),
  flags: z.object({ alumniPersona: flag, aidEstimator: flag, waitlistAlerts: flag }),
  /** Which of the campus's own systems are connected. */
  offers: z.object({ signIn: flag, courses: flag, billing: flag, mail: flag }),
});
export type Config = z.infer<typeof config>;

export const getConfig = endpoint({
  method: 'GET',
  path: '/config',
  summary: "The campus's name, look, time zone and feature flags",
  access: 'public',
  input: nothing,
  output: config,
});

export const flagContent = contentType({
  name: 'flags',
  access: 'admin',
  fields: z.object({ name: requiredText(60), enabled: z.boolean() }),
  searchFields: ['name'],
});

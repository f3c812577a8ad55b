import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { nothing } from '../../api/schemas';

export const MAX_FRAMES = 20;
export const CODE_NAME = /^\w[\w-]{0,59}$/;
/** A function's name if it has one, then a script's file name, line and column. */
export const FRAME = /^([\w$.<>]{1,100} )?[\w.-]{1,100}:\d{1,9}:\d{1,9}$/;

/** It has no free text, not even the error's message, so it can't carry anything about a person. */
export const crashReport = z.object({
  errorName: z.string().check(z.regex(CODE_NAME)),
  /** The name of the screen or card, never its address. */
  component: z.string().check(z.regex(CODE_NAME)),
  frames: z.array(z.string().check(z.regex(FRAME))).check(z.maxLength(MAX_FRAMES)),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().check(z.regex(/^\d[\w.+-]{0,29}$/)),
});
export type CrashReport = z.infer<typeof crashReport>;

export const reportCrash = endpoint({
  method: 'POST',
  path: '/crashes',
  summary: 'Reports an error in the app, with no personal data',
  access: 'public',
  input: crashReport,
  output: nothing,
});

import type { AdapterHost, Person } from '@campus/core/adapter';
import type * as z from 'zod/mini';
import { readJson } from '../read-json';

/** Asks the service at `<prefix>_URL` about one person, and refuses a reply about anyone else. */
export function lookup<Reply extends { universityId: string }>(
  host: AdapterHost,
  prefix: string,
  schema: z.ZodMiniType<Reply>,
): (person: Person, signal: AbortSignal) => Promise<Reply> {
  const url = host.addressSetting(`${prefix}_URL`);
  const headers = {
    authorization: `Bearer ${host.setting(`${prefix}_TOKEN`)}`,
    'content-type': 'application/json',
    accept: 'application/json',
  };

  return async ({ universityId }, signal) => {
    // A POST keeps the id out of access logs and the reply out of caches.
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ universityId }),
      redirect: 'error',
      signal,
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`${prefix}_URL answered with status ${response.status}.`);
    const reply = readJson(body, schema);
    if (reply.universityId !== universityId) throw new Error(`${prefix}_URL answered about another person.`);
    return reply;
  };
}

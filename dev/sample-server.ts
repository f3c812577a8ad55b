import { join } from 'node:path';
import { readCampus } from '@campus/server/campus-directory';
import type { Services } from '@campus/server/context';
import type { Database } from '@campus/server/db/database';
import { createServer, type Server } from '@campus/server/server';
import { createSampleSignOn, type SignOnProtocol } from './stand-ins/sign-on';
import { createSampleSources } from './stand-ins/sources';

export const projectRoot = join(import.meta.dirname, '..');
export const sampleCampusDirectory = join(projectRoot, 'dev/sample-campus/campus-directory');

/** The real server, with a stand-in for each university system that the caller doesn't hand in. */
export async function createSampleServer(
  given: Database & Pick<Services, 'settings' | 'clock'> & Partial<Services>,
  protocol?: SignOnProtocol,
): Promise<Server> {
  const campus = given.campus ?? (await readCampus(given.settings.CAMPUS_DIR, given.clock.now()));
  const signOn = await createSampleSignOn(given.settings, protocol);
  const sources = await createSampleSources({ ...given, campus });
  const server = await createServer({
    campus,
    identity: signOn.identity,
    mailer: null,
    ...sources,
    ...given,
  });
  await signOn.mount(server.http);
  return server;
}

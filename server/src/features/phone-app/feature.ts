import * as z from 'zod/mini';
import { readCampus } from '../../campus-directory';
import type { Feature } from '../../feature';
import { systemClock } from '../../services/clock';
import { checkSetup, readEnvironment, serverSettings } from '../../settings';
import { createLinkRoutes } from './link-routes';

const commandOptions = z.object({ build: z.pipe(z.coerce.number(), z.int().check(z.positive())) });

async function runPhoneCommand(options: unknown): Promise<void> {
  const { build } = checkSetup('these options', commandOptions, options);
  const settings = readEnvironment(
    z.pick(serverSettings, { CAMPUS_DIR: true, PUBLIC_URL: true }),
    process.env,
  );
  const { generateProject, outputDirectory } = await import('./generate-project');
  const campus = await readCampus(settings.CAMPUS_DIR, systemClock.now());
  await generateProject(campus, { serverUrl: settings.PUBLIC_URL, buildNumber: build });
  console.log(`Generated the iOS and Android projects in ${outputDirectory}. See docs/phone-apps.md.`);
}

export const phoneApp: Feature = {
  routes: createLinkRoutes,
  commands(program) {
    program
      .command('phone')
      .description("generate the campus's iOS and Android projects")
      .option('--build <number>', 'the build number, which must increase with each store upload', '1')
      .action(runPhoneCommand);
  },
};

import { typedPath, zoneName } from '../../cli/arguments';
import type { WithStore } from '../../cli/open-store';
import type { Feature } from '../../feature';
import type { InitOptions } from './create-campus-directory';

const STATUS_WIDTH = 8;
const MESSAGE_INDENT = 20;

async function runInit(directory: string, options: InitOptions): Promise<void> {
  const { createCampusDirectory } = await import('./create-campus-directory');
  await createCampusDirectory(directory, options);
  console.log(`Created ${directory}. Set CAMPUS_DIR to it, then run: npm run campus -- doctor`);
}

async function runDoctor(withStore: WithStore, studentId: string | undefined): Promise<void> {
  const { runChecks } = await import('./run-checks');
  for await (const { status, subject, message } of runChecks({
    environment: process.env,
    withStore,
    studentId,
  })) {
    const prefix = (status.padEnd(STATUS_WIDTH) + subject).padEnd(MESSAGE_INDENT);
    console.log(prefix + message.replaceAll('\n', `\n${' '.repeat(MESSAGE_INDENT)}`));
    if (status === 'failed') process.exitCode = 1;
  }
}

export const setup: Feature = {
  commands(program, withStore) {
    program
      .command('init')
      .description('create a campus directory')
      .argument('<directory>', 'the directory to create', typedPath)
      .requiredOption('--name <name>', "the university's name")
      .requiredOption('--zone <name>', 'its IANA time zone', zoneName)
      .requiredOption('--center <lat,lng>', "the map's initial centre")
      .option('--short-name <name>', "the name under the app's icon")
      .option('--color <hex>', 'the brand colour', '#1A56B0')
      .option('--locale <tag>', 'the locale of dates and numbers', 'en-US')
      .option('--currency <code>', 'the ISO 4217 currency of balances', 'USD')
      .action(runInit);
    program
      .command('doctor')
      .description('check the configuration, and print a fix for each failure')
      .option('--student <id>', "a student's university id, to look up in the adapters")
      .action(({ student }: { student?: string }) => runDoctor(withStore, student));
  },
};

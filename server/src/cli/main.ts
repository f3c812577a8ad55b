import { Command } from 'commander';
import { listImportKinds } from '../feature';
import { features } from '../features';
import { ImportRefused } from '../imports/reading';
import { SetupError } from '../settings';
import { addImportCommands } from './import-commands';
import { storeOpener } from './open-store';

const program = new Command('npm run campus --').description("Looks after a campus's data and set-up.");
const withStore = storeOpener(features);
addImportCommands(program, withStore, listImportKinds(features));
for (const feature of features) feature.commands?.(program, withStore);

// A reader such as `head` may close the pipe early, which is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof ImportRefused || error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

import { program } from 'commander';
import { ZodError } from 'zod';
import { describeIssue } from '../../src/domain/fields';
import { addAgentCommands } from './commands/agent';
import { addConnectionCommands } from './commands/connections';
import { addContactCommands } from './commands/contacts';
import { addWorkspaceCommands } from './commands/workspace';
import { checkEmulatorIsUp, connectProject, defaultProject } from './project';

program
  .name('npm run admin --')
  .description('Sets up and looks after Hailwell workspaces. Every command is safe to run twice.')
  .option('-p, --project <id>', 'the Firebase project', defaultProject())
  .configureHelp({ showGlobalOptions: true })
  .hook('preAction', async () => {
    const { project } = program.opts();
    connectProject(project);
    // On standard error, which keeps it out of an export.
    console.error(`Project: ${project}${process.env.FIRESTORE_EMULATOR_HOST ? ' (emulators)' : ''}`);
    await checkEmulatorIsUp();
  });

addWorkspaceCommands(program);
addAgentCommands(program);
addConnectionCommands(program);
addContactCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(`Error: ${error instanceof ZodError ? describeIssue(error) : error.message}`);
  process.exitCode = 1;
});

import type { Command } from 'commander';
import { scoped, workspaceOf } from '../cli';
import { createWorkspace, describeWorkspace, setTemplate, updateWorkspace } from '../workspaces';

export function addWorkspaceCommands(program: Command): void {
  const workspace = program.command('workspace').description('create a workspace and change its settings');

  scoped(workspace, 'create', 'create a workspace')
    .requiredOption('--name <name>', "the company's name")
    .requiredOption('--country <code>', 'the country of numbers typed without +, such as US')
    .action(async (options) => {
      const isNew = await createWorkspace(options.workspace, options);
      console.log(isNew ? 'Workspace created' : 'The workspace exists already. "workspace set" changes it.');
    });

  scoped(workspace, 'show', 'print its settings, without secrets').action(async (options) => {
    console.log(await describeWorkspace((await workspaceOf(options)).id));
  });

  scoped(workspace, 'set', 'change its name, country or reply target')
    .option('--name <name>', "the company's name")
    .option('--country <code>', 'the country of numbers typed without +')
    .option('--reply-target <minutes>', 'how long a customer may wait before escalation')
    .action(async (options) => {
      await updateWorkspace((await workspaceOf(options)).id, options);
      console.log('Saved');
    });

  const template = program.command('template').description('list the WhatsApp templates that agents may send');

  scoped(template, 'set <name>', 'add or replace an approved template')
    .option('--language <code>', 'its language', 'en')
    .requiredOption('--text <text>', 'its approved text, with {{1}}, {{2}} for the blanks')
    .action(async (name, options) => {
      await setTemplate((await workspaceOf(options)).id, { name, language: options.language, text: options.text });
      console.log('Saved');
    });

  scoped(template, 'remove <name>', 'remove a template')
    .option('--language <code>', 'its language', 'en')
    .action(async (name, options) => {
      await setTemplate((await workspaceOf(options)).id, { name, language: options.language });
      console.log('Removed');
    });
}

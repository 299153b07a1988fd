import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { counted } from '../../../src/lib/format';
import { scoped, workspaceOf } from '../cli';
import { planImport } from '../contacts/rows';
import { toCsv } from '../contacts/export';
import { readAllContacts, storeContacts } from '../contacts/transfer';
import { eraseCustomer } from '../erase';

const PROGRESS_STEP = 1000;

export function addContactCommands(program: Command): void {
  const contacts = program.command('contacts').description('import, export and erase customers');

  scoped(contacts, 'import <file>', 'add the contacts in a CSV file from Excel, Google Contacts or Outlook')
    .option('--dry-run', 'report what would happen, and change nothing')
    .action(async (file, options) => {
      const workspace = await workspaceOf(options);
      // npm runs scripts from the project's root, and the path is relative to where the operator stands.
      const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
      const plan = planImport(bytes, workspace.defaultCountry, await readAllContacts(workspace.id));
      const total = plan.contacts.length;
      if (plan.leftOut.length > 0) console.log(plan.leftOut.join('\n'));
      if (!options.dryRun) {
        await storeContacts(
          workspace,
          plan.contacts,
          (done) => done % PROGRESS_STEP || console.error(`${done} of ${total}`),
        );
      }
      const verb = options.dryRun ? 'Would import' : 'Imported';
      console.log(`${verb} ${counted(total, 'contact')}, leaving out ${counted(plan.leftOut.length, 'row')}`);
    });

  scoped(contacts, 'export', 'write every contact to standard output as CSV').action(async (options) => {
    process.stdout.write(toCsv(await readAllContacts((await workspaceOf(options)).id)));
  });

  scoped(
    contacts,
    'erase <address>',
    "delete a customer's contact, conversations, media and calls, by number, e-mail or handle",
  )
    .option('--dry-run', 'count what would be deleted, and change nothing')
    .action(async (address, options) => {
      const found = await eraseCustomer(await workspaceOf(options), address, options.dryRun);
      const parts = [
        counted(found.contacts, 'contact'),
        counted(found.conversations, 'conversation'),
        counted(found.calls, 'call'),
      ];
      console.log(`${options.dryRun ? 'Would erase' : 'Erased'} ${parts.join(', ')}`);
    });
}

import type { Command } from 'commander';
import { counted } from '../../../src/lib/format';
import { addAgent, listAgents, passwordLink, removeAgent, setSupervisor } from '../agents';
import { scoped, workspaceOf } from '../cli';

export function addAgentCommands(program: Command): void {
  const agent = program.command('agent').description('add, list and remove agents');

  scoped(agent, 'add <email>', 'add or update an agent, and print a link for setting their password')
    .requiredOption('--name <name>', 'the name that colleagues see')
    .requiredOption('--extension <digits>', 'their extension on the PBX')
    .option('--supervisor', 'make them a supervisor')
    .action(async (email, options) => {
      await addAgent((await workspaceOf(options)).id, { ...options, email });
      console.log(`Send ${options.name} this link to set a password:\n${await passwordLink(email)}`);
    });

  scoped(agent, 'list', 'list the agents').action(async (options) => {
    console.log(await listAgents((await workspaceOf(options)).id));
  });

  scoped(agent, 'promote <email>', 'grant the supervisor flag').action(async (email, options) => {
    await setSupervisor((await workspaceOf(options)).id, email, true);
    console.log(`${email} is a supervisor`);
  });

  scoped(agent, 'demote <email>', 'take the supervisor flag away').action(async (email, options) => {
    await setSupervisor((await workspaceOf(options)).id, email, false);
    console.log(`${email} is not a supervisor`);
  });

  scoped(agent, 'remove <email>', 'end their access, and clear their phone').action(async (email, options) => {
    const released = await removeAgent((await workspaceOf(options)).id, email);
    console.log(`Removed. ${counted(released, 'open conversation')} returned to Unassigned.`);
  });
}

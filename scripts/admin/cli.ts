import type { Command } from 'commander';
import { text } from 'node:stream/consumers';
import { readWorkspace } from '../../functions/src/workspace';
import { workspaceCode } from '../../src/domain/workspace';

/** A subcommand that acts on one workspace. */
export function scoped(parent: Command, usage: string, description: string): Command {
  return parent.command(usage).description(description).requiredOption('-w, --workspace <id>', 'the workspace code');
}

export const workspaceOf = ({ workspace }: { workspace: string }) => readWorkspace(workspaceCode.parse(workspace));

/** Secrets are never arguments, which would leave them in the shell's history and the process list. */
export async function readSecret(): Promise<string> {
  if (process.stdin.isTTY) console.error('Type the secret, then Enter and Ctrl-D:');
  const secret = (await text(process.stdin)).trim();
  if (!secret) throw new Error('Standard input held no secret');
  return secret;
}

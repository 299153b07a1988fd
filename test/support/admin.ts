import { execFile } from 'node:child_process';

/** Runs a shell command and resolves, whatever its exit code. */
export function shell(command: string, input = ''): Promise<{ code: number; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    const child = execFile('bash', ['-ec', command], (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

export const admin = (args: string, input?: string) => shell(`node --import tsx scripts/admin/main.ts ${args}`, input);

// `npm test`, and its parts: test/run.ts [server | e2e | entry] [the runner's own arguments]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findProgram } from '../dev/launcher/programs';
import { withStack } from './support/stack';

const [part = 'all', ...passed] = process.argv.slice(2);
const playwright = (...projects: string[]) => ['playwright', 'test', ...projects.map((name) => `--project=${name}`)];

const PARTS: Record<string, string[][]> = {
  all: [['jest'], playwright('calls', 'server', 'screens'), playwright('alone')],
  server: [[...playwright('server'), ...passed]],
  e2e: [[...playwright('calls', 'screens', 'alone'), '--workers=1', ...passed]],
  entry: [['jest', '--selectProjects', 'entry', ...passed]],
};

withStack(async () => {
  let failures = 0;
  for (const [program, ...args] of PARTS[part]) {
    const runner = spawn(findProgram(program), args, { stdio: 'inherit' });
    process.once('exit', () => runner.kill('SIGINT'));
    const [code] = await once(runner, 'exit');
    if (code !== 0) failures++;
  }
  return failures;
});

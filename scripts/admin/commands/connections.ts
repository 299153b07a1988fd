import { Argument, Option, type Command } from 'commander';
import { findProblems } from '../check';
import { readSecret, scoped, workspaceOf } from '../cli';
import {
  connectPbx,
  connectPlatform,
  generatePbxSecret,
  PBX_SECRETS,
  rotateChannelSecret,
  setExtensionPassword,
  setPbxSecret,
} from '../connections';

const FROM_STDIN = ['--stdin', 'read the secret from standard input instead of generating one'] as const;

export function addConnectionCommands(program: Command): void {
  const platform = program.command('platform').description("connect the company's messaging platform");

  scoped(platform, 'connect', 'set the delivery URL, and print the secret the first time')
    .requiredOption('--url <url>', 'where replies are posted')
    .action(async (options) => {
      const secret = await connectPlatform((await workspaceOf(options)).id, options.url);
      console.log(secret ? `Give the platform this secret:\n${secret}` : 'Saved. The secret is unchanged.');
    });

  scoped(platform, 'rotate-secret', 'replace the secret')
    .option('--keep-old <days>', 'how long earlier secrets stay valid', '7')
    .option(...FROM_STDIN)
    .action(async (options) => {
      const { id } = await workspaceOf(options);
      const secret = await rotateChannelSecret(id, options.keepOld, options.stdin ? await readSecret() : undefined);
      console.log(options.stdin ? 'Saved' : `Give the platform this secret:\n${secret}`);
    });

  const pbx = program.command('pbx').description('connect the phone system');

  scoped(pbx, 'connect', "set the PBX's address, its kind of credentials, and STUN and TURN")
    .requiredOption('--url <url>', 'its WebSocket address, such as wss://pbx.example.com:8089/ws')
    .requiredOption('--domain <domain>', 'its SIP domain')
    .addOption(new Option('--credentials <kind>', 'how phones sign in').choices(['hmac', 'password']).default('hmac'))
    .option('--stun <urls...>', 'STUN servers')
    .option('--turn <urls...>', 'TURN servers')
    .action(async (options) => {
      await connectPbx((await workspaceOf(options)).id, options);
      console.log('Saved');
    });

  scoped(pbx, 'secret', "set the shared HMAC secret, the TURN secret or the webhook's token")
    .addArgument(new Argument('<kind>').choices(Object.keys(PBX_SECRETS)))
    .option(...FROM_STDIN)
    .action(async (kind, options) => {
      const { id } = await workspaceOf(options);
      if (options.stdin) {
        await setPbxSecret(id, kind, await readSecret());
        return console.log('Saved');
      }
      const secret = await generatePbxSecret(id, kind);
      console.log(secret ? `Give the server this secret:\n${secret}` : 'It is set already. Replace it with --stdin.');
    });

  scoped(pbx, 'password <extension>', "store an extension's SIP password from standard input").action(
    async (extension, options) => {
      await setExtensionPassword((await workspaceOf(options)).id, extension, await readSecret());
      console.log('Saved');
    },
  );

  scoped(program, 'check', 'test the delivery URL and the PBX address').action(async (options) => {
    for (const [part, problems] of Object.entries(await findProblems((await workspaceOf(options)).id))) {
      console.log(`${part}: ${problems.join('\n  ') || 'OK'}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  });
}

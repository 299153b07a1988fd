import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { workspaces } from '../../functions/src/database';
import {
  deliveryUrlSchema,
  hashToken,
  pbxRef,
  platformRef,
  readPbx,
  readPlatform,
  webSocketUrlSchema,
} from '../../functions/src/secrets';
import { DAY } from '../../src/domain/limits';
import { extensionSchema } from './agents';

const channelSecret = z
  .string()
  .regex(
    /^whsec_(?:[A-Za-z0-9+/]{4}){7,21}[A-Za-z0-9+/]{2}[A-Za-z0-9+/=]{2}$/,
    'A secret is whsec_ and the base64 of 24 to 64 bytes',
  );

export const newChannelSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

/** Resolves to the secret when one had to be made. */
export async function connectPlatform(workspaceId: string, url: string, secret = newChannelSecret()) {
  const deliveryUrl = deliveryUrlSchema.parse(url);
  const made = (await readPlatform(workspaceId)).secret ? undefined : channelSecret.parse(secret);
  await platformRef(workspaceId).set({ deliveryUrl, secret: made }, { merge: true });
  return made;
}

/** Old secrets stay valid in both directions for a while, so that no message is lost as the platform changes over. */
export async function rotateChannelSecret(workspaceId: string, keepOldDays: unknown, secret = newChannelSecret()) {
  const days = z.coerce.number('--keep-old is a number of days').min(0).max(90).parse(keepOldDays);
  const before = await readPlatform(workspaceId);
  const latest = Date.now() + days * DAY;
  const retiring = [...(before.secret ? [{ secret: before.secret, until: latest }] : []), ...before.retiring]
    .map((old) => ({ ...old, until: Math.min(old.until, latest) }))
    .filter((old) => old.until > Date.now() && old.secret !== secret);
  await platformRef(workspaceId).set({ secret: channelSecret.parse(secret), retiring }, { merge: true });
  return secret;
}

const iceUrls = (scheme: string) =>
  z
    .array(z.string().regex(new RegExp(`^${scheme}s?:[^\\s/]+$`), `An address looks like ${scheme}:host:port`))
    .default([]);

const pbxOptions = z.object({
  url: webSocketUrlSchema,
  domain: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z0-9]([a-z0-9.-]*[a-z0-9])?$/, 'A SIP domain is a host name'),
  credentials: z.enum(['hmac', 'password']),
  stun: iceUrls('stun'),
  turn: iceUrls('turn'),
});

export async function connectPbx(workspaceId: string, input: z.input<typeof pbxOptions>): Promise<void> {
  const { url, domain, credentials, stun, turn } = pbxOptions.parse(input);
  await pbxRef(workspaceId).set({ webSocketUrl: url, credentials, stunUrls: stun, turnUrls: turn }, { merge: true });
  await workspaces().doc(workspaceId).update({ sipDomain: domain });
}

export const PBX_SECRETS = { shared: 'sharedSecret', turn: 'turnSecret', token: 'tokenHash' } as const;
export type PbxSecret = keyof typeof PBX_SECRETS;

export async function setPbxSecret(workspaceId: string, kind: PbxSecret, secret: string): Promise<void> {
  await pbxRef(workspaceId).set(
    { [PBX_SECRETS[kind]]: kind === 'token' ? hashToken(secret) : secret },
    { merge: true },
  );
}

/** Resolves to null when there is one already, so that running a command twice does not lock the PBX out. */
export async function generatePbxSecret(workspaceId: string, kind: PbxSecret): Promise<string | null> {
  if ((await readPbx(workspaceId))[PBX_SECRETS[kind]]) return null;
  const secret = randomBytes(32).toString('hex');
  await setPbxSecret(workspaceId, kind, secret);
  return secret;
}

export async function setExtensionPassword(workspaceId: string, extension: string, password: string): Promise<void> {
  await pbxRef(workspaceId).set({ passwords: { [extensionSchema.parse(extension)]: password } }, { merge: true });
}

import { createHash } from 'node:crypto';
import { z } from 'zod';
import { orNull } from '../../src/domain/fields';
import { parse, workspaces } from './database';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Plain text is accepted only where it cannot leave the machine. */
function encryptedUrl(secure: string, plain: string) {
  return z
    .string()
    .trim()
    .refine((text) => {
      const url = URL.canParse(text) ? new URL(text) : null;
      return url?.protocol === secure || (url?.protocol === plain && LOOPBACK.test(url.hostname));
    }, `The address must start with ${secure}// unless its host is loopback`);
}

export const deliveryUrlSchema = encryptedUrl('https:', 'http:');
export const webSocketUrlSchema = encryptedUrl('wss:', 'ws:');

const platformSchema = z.object({
  deliveryUrl: orNull(z.string()),
  secret: orNull(z.string()),
  /** Earlier secrets, honoured until the platform has had time to change over. */
  retiring: z.array(z.object({ secret: z.string(), until: z.number() })).default([]),
});
export type PlatformSettings = z.infer<typeof platformSchema>;

const pbxSchema = z.object({
  webSocketUrl: orNull(z.string()),
  credentials: z.enum(['hmac', 'password']).default('hmac'),
  sharedSecret: orNull(z.string()),
  passwords: z.record(z.string(), z.string()).default({}),
  ttlSec: z.number().default(3600),
  stunUrls: z.array(z.string()).default([]),
  turnUrls: z.array(z.string()).default([]),
  turnSecret: orNull(z.string()),
  tokenHash: orNull(z.string()),
});

export const platformRef = (workspaceId: string) => workspaces().doc(`${workspaceId}/secrets/platform`);
export const pbxRef = (workspaceId: string) => workspaces().doc(`${workspaceId}/secrets/pbx`);

export const readPlatform = async (workspaceId: string) => parse(platformSchema, await platformRef(workspaceId).get());
export const readPbx = async (workspaceId: string) => parse(pbxSchema, await pbxRef(workspaceId).get());

export function validSecrets({ secret, retiring }: PlatformSettings, now: number): string[] {
  return secret ? [secret, ...retiring.filter(({ until }) => until > now).map((old) => old.secret)] : [];
}

export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

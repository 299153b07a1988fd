import { getFirestore, GrpcStatus, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';

const collection = (name: string) => () => getFirestore().collection(name);

export const workspaces = collection('workspaces');
export const agents = collection('agents');
export const contacts = collection('contacts');
export const conversations = collection('conversations');
export const callRecords = collection('callRecords');
export const callBacks = collection('callBacks');
export const notifications = collection('notifications');
export const pbxCalls = collection('pbxCalls');
export const deliveryLeases = collection('deliveryLeases');

export const messagesOf = (conversationId: string) => conversations().doc(conversationId).collection('messages');
export const reservedNumbers = (workspaceId: string) => workspaces().doc(workspaceId).collection('numbers');
export const within = (workspaceId: string, query: Query) => query.where('workspaceId', '==', workspaceId);

export function parse<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** A document id for text from outside, which may hold slashes or be too long for one. */
export function idFor(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

const hasStatus = (error: unknown, ...statuses: GrpcStatus[]) =>
  statuses.includes((error as { code: GrpcStatus }).code);

/** For `create().catch(...)`, where a repeated event finds its work done. */
export function unlessExists(error: unknown): void {
  if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
}

/**
 * Runs a read and a conditional write again whenever another writer got in between. Unlike a transaction it holds
 * no lock, so a burst on one conversation does not queue behind it.
 */
export async function untilUncontested<T>(attempt: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      const lostRace = hasStatus(error, GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED);
      if (!lostRace || tries === 12) throw error;
      await sleep(Math.random() * 10 * tries);
    }
  }
}

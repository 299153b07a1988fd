import { getFirestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { contactHandleKeys } from '../../../src/domain/contact';
import type { Workspace } from '../../../src/domain/workspace';
import { contactLink } from '../conversations/create';
import { callBacks, callRecords, conversations, within } from '../database';
import { callLink, readContact } from './lookUp';

/** Documents that name the contact, and those whose `field` is one of its addresses and that name nobody. */
export async function historyIn(query: Query, contactId: string | null, field: string, addresses: string[]) {
  const results = await Promise.all([
    ...(contactId ? [query.where('contactId', '==', contactId).get()] : []),
    ...addresses.map((address) => query.where(field, '==', address).where('contactId', '==', null).get()),
  ]);
  return results.flatMap(({ docs }) => docs);
}

/** Brings the name on a contact's conversations and calls up to date, or takes it off once the contact is gone. */
export async function linkHistory(workspace: Workspace, contactId: string): Promise<void> {
  const contact = await readContact(workspace.id, contactId);
  const keys = contact ? contactHandleKeys(contact, workspace.defaultCountry) : [];
  const [threads, records, owed] = await Promise.all([
    historyIn(within(workspace.id, conversations()), contactId, 'handleKey', keys),
    historyIn(within(workspace.id, callRecords()), contactId, 'number', contact?.phones ?? []),
    historyIn(within(workspace.id, callBacks()), contactId, 'number', contact?.phones ?? []),
  ]);

  const writer = getFirestore().bulkWriter();
  const relink = (snapshot: QueryDocumentSnapshot, link: object) =>
    Object.entries(link).every(([field, value]) => isDeepStrictEqual(snapshot.get(field), value))
      ? undefined
      : writer.update(snapshot.ref, link);
  await Promise.all([
    ...threads.map((thread) => relink(thread, contactLink(thread.get('address'), contact))),
    ...[...records, ...owed].map((call) => relink(call, callLink(contact))),
    writer.close(),
  ]);
}

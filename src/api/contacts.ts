import { doc, orderBy, runTransaction, serverTimestamp, where, type DocumentSnapshot } from 'firebase/firestore';
import type { CountryCode } from 'libphonenumber-js';
import {
  contactSchema,
  contactTexts,
  duplicateOf,
  indexedContact,
  numberChanges,
  type ContactDraft,
} from '../domain/contact';
import { phoneKey } from '../domain/handle';
import { Refusal } from '../domain/refusal';
import type { Remote } from './backend';
import { isDenied } from './errors';
import { documentFeed, pagedFeed, parseOrNull, readRows } from './feed';
import { inWorkspace } from './scope';
import { searchRows } from './search';

const contactOrNull = (snapshot: DocumentSnapshot) => parseOrNull(contactSchema, snapshot);
const byName = (remote: Remote) => inWorkspace(remote, 'contacts', orderBy('sortName'));

export const contactsFeed = (remote: Remote) => pagedFeed(byName(remote), contactSchema);
export const contactFeed = ({ db }: Remote, id: string) => documentFeed(doc(db, 'contacts', id), contactOrNull);
export const readContacts = (remote: Remote, count: number) => readRows(byName(remote), contactSchema, count);

export const searchContacts = (remote: Remote, terms: string[]) =>
  searchRows(byName(remote), contactSchema, terms, contactTexts);

export async function findContactByNumber(remote: Remote, number: string) {
  const holders = inWorkspace(remote, 'contacts', where('handleKeys', 'array-contains', phoneKey(number)));
  return (await readRows(holders, contactSchema, 1))[0];
}

/** A null draft deletes the contact. */
export type ContactChange = { contactId: string; draft: ContactDraft | null; isNew: boolean };

/** Writes the contact with its number reservations. Resolves to false when it is not this agent's to write. */
function writeOwn(remote: Remote, { contactId, draft, isNew }: ContactChange, country: CountryCode) {
  const { db, agentId, workspaceId } = remote;
  const ref = doc(db, 'contacts', contactId);
  const reservation = (number: string) => doc(db, 'workspaces', workspaceId, 'numbers', number);

  return runTransaction(db, async (transaction) => {
    const stored = contactOrNull(await transaction.get(ref));
    if (!stored && !draft) return true;
    if (!stored && !isNew) throw new Refusal('This contact no longer exists');
    const adopts = draft && stored?.createdBy === null;
    if (stored && stored.createdBy !== agentId && !adopts) return false;

    const { added, dropped } = numberChanges(stored?.phones ?? [], draft?.phones ?? []);
    const reserved = await Promise.all(added.map((number) => transaction.get(reservation(number))));
    const taken = reserved.find((snapshot) => snapshot.exists());
    if (taken) throw duplicateOf(taken.get('contactId'));

    added.forEach((number) => transaction.set(reservation(number), { contactId }));
    dropped.forEach((number) => transaction.delete(reservation(number)));
    if (!draft) transaction.delete(ref);
    else {
      const fields = indexedContact(draft, stored?.handles ?? [], country);
      transaction.set(ref, { ...fields, workspaceId, createdBy: agentId, updatedAt: serverTimestamp() });
    }
    return true;
  });
}

export async function writeContact(remote: Remote, change: ContactChange, country: CountryCode): Promise<void> {
  const { contactId, draft } = change;
  // The loser of a race is denied rather than retried. A second run sees who won.
  const wroteOwn = await writeOwn(remote, change, country).catch((error) =>
    isDenied(error) ? writeOwn(remote, change, country) : Promise.reject(error),
  );
  if (wroteOwn) await remote.call('changeContact', { type: 'link', contactId });
  else await remote.call('changeContact', draft ? { type: 'save', contactId, draft } : { type: 'delete', contactId });
}

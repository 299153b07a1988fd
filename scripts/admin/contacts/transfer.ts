import { getFirestore, type Query } from 'firebase-admin/firestore';
import { addContact } from '../../../functions/src/contacts/add';
import { linkHistory } from '../../../functions/src/contacts/linkHistory';
import { callBacks, callRecords, contacts, conversations, parse, within } from '../../../functions/src/database';
import { contactHandleKeys, contactSchema, type Contact } from '../../../src/domain/contact';
import type { Workspace } from '../../../src/domain/workspace';
import type { ImportedContact } from './rows';

const CONTACTS_PER_BATCH = 100;
const BATCHES_AT_ONCE = 4;

export async function readAllContacts(workspaceId: string): Promise<Contact[]> {
  const { docs } = await within(workspaceId, contacts())
    .select(...Object.keys(contactSchema.shape))
    .get();
  return docs.map((snapshot) => parse(contactSchema, snapshot));
}

/** The addresses of conversations and calls that have no contact, and that an imported one may claim. */
async function unclaimedAddresses(workspaceId: string): Promise<Set<string>> {
  const values = async (query: Query, field: string) => {
    const { docs } = await within(workspaceId, query).where('contactId', '==', null).select(field).get();
    return docs.map((snapshot) => snapshot.get(field) as string);
  };
  const lists = [values(conversations(), 'handleKey'), values(callRecords(), 'number'), values(callBacks(), 'number')];
  return new Set((await Promise.all(lists)).flat());
}

/** Each contact is written together with its numbers, so a run that was cut short can simply be repeated. */
export async function storeContacts(
  workspace: Workspace,
  imported: ImportedContact[],
  onProgress?: (done: number) => void,
) {
  const unclaimed = await unclaimedAddresses(workspace.id);
  let next = 0;
  let done = 0;

  async function work() {
    while (next < imported.length) {
      const batch = getFirestore().batch();
      const added = imported
        .slice(next, (next += CONTACTS_PER_BATCH))
        .map(({ handles, ...draft }) => addContact(batch, workspace, draft, handles));
      await batch.commit();
      for (const contact of added) {
        const addresses = [...contact.phones, ...contactHandleKeys(contact, workspace.defaultCountry)];
        if (addresses.some((address) => unclaimed.has(address))) await linkHistory(workspace, contact.id);
      }
      done += added.length;
      onProgress?.(done);
    }
  }
  await Promise.all(Array.from({ length: BATCHES_AT_ONCE }, work));
}

import type { WriteBatch } from 'firebase-admin/firestore';
import { contactSchema, type Contact } from '../../../src/domain/contact';
import { clip, oneLine } from '../../../src/domain/fields';
import { handleKey, phoneKey, phoneOfHandle, type Handle } from '../../../src/domain/handle';
import { MAX_NAME_LENGTH } from '../../../src/domain/limits';
import type { Workspace } from '../../../src/domain/workspace';
import { contacts, parse, within } from '../database';
import { addContact } from './add';

export async function readContact(workspaceId: string, contactId: string): Promise<Contact | null> {
  const snapshot = await contacts().doc(contactId).get();
  return snapshot.get('workspaceId') === workspaceId ? parse(contactSchema, snapshot) : null;
}

export async function contactsWithKey(workspaceId: string, key: string): Promise<Contact[]> {
  const { docs } = await within(workspaceId, contacts()).where('handleKeys', 'array-contains', key).limit(5).get();
  return docs.map((snapshot) => parse(contactSchema, snapshot));
}

/** What a call record or call-back copies from its contact. */
export const callLink = (contact: Contact | null | undefined) => ({
  contactId: contact?.id ?? null,
  contactName: contact?.name ?? null,
});

export async function linkForNumber(workspaceId: string, number: string) {
  return callLink((await contactsWithKey(workspaceId, phoneKey(number)))[0]);
}

/** The contact behind a handle. A stranger is added to the batch. */
export async function findOrAddSender(batch: WriteBatch, workspace: Workspace, handle: Handle, name?: string) {
  const [known] = await contactsWithKey(workspace.id, handleKey(handle, workspace.defaultCountry));
  if (known) return known;
  const phone = phoneOfHandle(handle, workspace.defaultCountry);
  const draft = {
    name: oneLine(name ?? '') || clip(handle.address, MAX_NAME_LENGTH),
    phones: phone ? [phone] : [],
    email: handle.channel === 'email' ? handle.address.toLowerCase() : null,
    notes: null,
  };
  return addContact(batch, workspace, draft, [handle]);
}

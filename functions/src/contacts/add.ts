import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { indexedContact, type Contact, type ContactDraft } from '../../../src/domain/contact';
import type { Handle } from '../../../src/domain/handle';
import type { Workspace } from '../../../src/domain/workspace';
import { contacts, reservedNumbers } from '../database';

/** Adds a contact that nobody owns yet. The batch fails if one of its numbers is taken. */
export function addContact(batch: WriteBatch, workspace: Workspace, draft: ContactDraft, handles: Handle[]): Contact {
  const ref = contacts().doc();
  const fields = {
    ...indexedContact(draft, handles, workspace.defaultCountry),
    workspaceId: workspace.id,
    createdBy: null,
  };
  batch.create(ref, { ...fields, updatedAt: FieldValue.serverTimestamp() });
  for (const number of draft.phones) batch.create(reservedNumbers(workspace.id).doc(number), { contactId: ref.id });
  return { ...fields, id: ref.id, updatedAt: Date.now() };
}

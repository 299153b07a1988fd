import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { Agent } from '../../../src/domain/agent';
import type { CallableInput } from '../../../src/domain/callables';
import {
  contactForm,
  contactSchema,
  duplicateOf,
  indexedContact,
  mayEditContact,
  numberChanges,
  type ContactDraft,
} from '../../../src/domain/contact';
import { describeIssue } from '../../../src/domain/fields';
import { Forbidden, Refusal } from '../../../src/domain/refusal';
import type { Workspace } from '../../../src/domain/workspace';
import { contacts, parse, reservedNumbers } from '../database';
import { readWorkspace } from '../workspace';
import { linkHistory } from './linkHistory';

/** Saves the draft over the contact, or deletes the contact when there is none. */
function rewrite(agent: Agent, workspace: Workspace, contactId: string, draft: ContactDraft | undefined) {
  const numbers = reservedNumbers(workspace.id);
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(contacts().doc(contactId));
    if (!snapshot.exists && !draft) return;
    if (snapshot.get('workspaceId') !== workspace.id) throw new Forbidden('This contact no longer exists');
    const contact = parse(contactSchema, snapshot);
    if (!mayEditContact(contact, agent)) throw new Forbidden('Only its owner or a supervisor can change this contact');

    const { added, dropped } = numberChanges(contact.phones, draft?.phones ?? []);
    for (const number of added) {
      const reservation = await transaction.get(numbers.doc(number));
      if (reservation.exists) throw duplicateOf(reservation.get('contactId'));
    }
    added.forEach((number) => transaction.create(numbers.doc(number), { contactId }));
    dropped.forEach((number) => transaction.delete(numbers.doc(number)));
    if (!draft) return void transaction.delete(snapshot.ref);
    transaction.update(snapshot.ref, {
      ...indexedContact(draft, contact.handles, workspace.defaultCountry),
      createdBy: contact.createdBy ?? agent.id,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function changeContactAs(agent: Agent, change: CallableInput<'changeContact'>): Promise<void> {
  const workspace = await readWorkspace(agent.workspaceId);
  const form = change.type === 'save' ? contactForm(workspace.defaultCountry).safeParse(change.draft) : undefined;
  if (form?.error) throw new Refusal(describeIssue(form.error));
  if (change.type !== 'link') await rewrite(agent, workspace, change.contactId, form?.data);
  await linkHistory(workspace, change.contactId);
}

import { getFirestore, type Query } from 'firebase-admin/firestore';
import { historyIn } from '../../functions/src/contacts/linkHistory';
import { contactsWithKey } from '../../functions/src/contacts/lookUp';
import * as db from '../../functions/src/database';
import { readTeam } from '../../functions/src/workspace';
import { channelSchema } from '../../src/domain/channel';
import { contactHandleKeys } from '../../src/domain/contact';
import { handleKey } from '../../src/domain/handle';
import { showNumber, tryNormalisePhone } from '../../src/domain/phoneNumber';
import type { Workspace } from '../../src/domain/workspace';

async function findCustomer({ id, defaultCountry }: Workspace, typed: string) {
  // Normalised first: WhatsApp would read a national number as some other country's.
  const phone = tryNormalisePhone(typed, defaultCountry);
  const keys = new Set(
    channelSchema.options.map((channel) =>
      handleKey({ channel, address: (channel === 'whatsapp' && phone) || typed.trim() }, defaultCountry),
    ),
  );
  const found = (await Promise.all([...keys].map((key) => contactsWithKey(id, key)))).flat();
  const [contact] = found;
  if (found.some((other) => other.id !== contact?.id)) {
    throw new Error(
      `${typed} belongs to several contacts: ${found.map(({ name }) => name).join(', ')}. Use a phone number.`,
    );
  }
  return {
    contact,
    keys: contact ? contactHandleKeys(contact, defaultCountry) : [...keys],
    numbers: contact?.phones ?? (phone ? [phone] : []),
  };
}

/** Deletes everything held about the customer with this number, e-mail address or handle. */
export async function eraseCustomer(workspace: Workspace, address: string, dryRun = false) {
  const { contact, keys, numbers } = await findCustomer(workspace, address);
  const history = (query: Query, field: string, values: string[]) =>
    historyIn(db.within(workspace.id, query), contact?.id ?? null, field, values);
  const [threads, calls, callBacks, pbxCalls, alerts, team] = await Promise.all([
    history(db.conversations(), 'handleKey', keys),
    history(db.callRecords(), 'number', numbers),
    history(db.callBacks(), 'number', numbers),
    history(db.pbxCalls(), 'number', numbers),
    db.within(workspace.id, db.notifications()).get(),
    readTeam(workspace.id),
  ]);
  const erased = { contacts: contact ? 1 : 0, conversations: threads.length, calls: calls.length };
  if (dryRun) return erased;

  const traces = new Set([
    ...threads.map(({ id }) => id),
    ...numbers,
    ...numbers.map(showNumber),
    ...(contact ? [contact.name] : []),
  ]);
  const theirAlerts = alerts.docs.filter((alert) =>
    traces.has(alert.get('conversationId') ?? alert.get('number') ?? alert.get('title')),
  );
  await Promise.all([...calls, ...callBacks, ...pbxCalls, ...theirAlerts].map(({ ref }) => ref.delete()));

  // Each parent goes after what is found through it, so that a run that was cut short can be repeated.
  for (const { id, ref } of threads) {
    await getFirestore().recursiveDelete(db.messagesOf(id));
    const markers = Object.keys(team.members).map((agentId) => db.agents().doc(`${agentId}/readMarkers/${id}`));
    await Promise.all([...markers, db.deliveryLeases().doc(id)].map((leftover) => leftover.delete()));
    await ref.delete();
  }
  if (contact) {
    const batch = getFirestore().batch().delete(db.contacts().doc(contact.id));
    contact.phones.forEach((number) => batch.delete(db.reservedNumbers(workspace.id).doc(number)));
    await batch.commit();
  }
  return erased;
}

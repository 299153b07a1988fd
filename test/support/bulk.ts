import { HOST, PORTS } from '../../dev/addresses';
import { addContact } from '../../functions/src/contacts/add';
import { conversationRefFor, newConversation } from '../../functions/src/conversations/create';
import { messagesOf } from '../../functions/src/database';
import { MINUTE } from '../../src/domain/limits';
import { db, type Company } from './company';

const FIRST_NAMES = 'Ada Bruno Chloé Dmitri Esi Farid Greta Hiro Inès Jonas'.split(' ');
const setTriggers = (action: string) =>
  fetch(`http://${HOST}:${PORTS.hub}/functions/${action}BackgroundTriggers`, { method: 'PUT' });

export const customerNumber = (index: number) => ({
  name: `${FIRST_NAMES[index % 10]} Rider ${String(index).padStart(4, '0')}`,
  address: `+1415${String(2_000_000 + index)}`,
});

async function inBatches(count: number, add: (batch, index: number) => void) {
  for (let start = 0; start < count; start += 250) {
    const batch = db().batch();
    for (let index = start; index < Math.min(count, start + 250); index++) add(batch, index);
    await batch.commit();
  }
}

/** Fills a workspace quickly. Conversation 0 is the newest, and has the long thread. */
export async function fill(
  company: Company,
  size: { contacts: number; conversations: number; messages: number },
  place = (_index: number) => ({}),
) {
  const workspace = { id: company.id, defaultCountry: 'US' };
  const handleOf = (index: number) => ({ channel: 'sms', address: customerNumber(index).address });
  const now = Date.now();
  const ago = (minutes: number) => new Date(now - (minutes + 1) * MINUTE);
  const addMessage = (batch, index: number, age: number) => {
    const conversationId = conversationRefFor(workspace, handleOf(index)).id;
    const text = `Message ${age} ${'of some length '.repeat(age % 5)}`;
    batch.create(messagesOf(conversationId).doc(), {
      conversationId,
      direction: 'in',
      kind: 'text',
      text,
      sentAt: ago(index + age),
    });
  };

  await setTriggers('disable');
  await inBatches(size.contacts, (batch, index) => {
    const { name, address } = customerNumber(index);
    const contact = addContact(batch, workspace, { name, phones: [address], email: null, notes: null }, []);
    if (index >= size.conversations) return;
    batch.create(conversationRefFor(workspace, handleOf(index)), {
      ...newConversation(workspace, handleOf(index), contact),
      ...{ lastMessageAt: ago(index), lastPreview: 'Message 0', lastDirection: 'in' },
      ...place(index),
    });
    for (let age = 0; age < (index < 250 ? 6 : 1); age++) addMessage(batch, index, age);
  });
  await inBatches(size.messages - 6, (batch, age) => addMessage(batch, 0, age + 6));
  await setTriggers('enable');
}

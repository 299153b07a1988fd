import type { Agent } from '../../../src/domain/agent';
import type { CallableInput } from '../../../src/domain/callables';
import { waysToMessage } from '../../../src/domain/contact';
import { conversationSchema } from '../../../src/domain/conversation';
import { Forbidden, Refusal } from '../../../src/domain/refusal';
import { memberName } from '../../../src/domain/workspace';
import { readContact } from '../contacts/lookUp';
import { parse, unlessExists } from '../database';
import { readTeam, readWorkspace } from '../workspace';
import { changeAsAgent } from './change';
import { conversationRefFor, newConversation } from './create';

/** "Message" on a contact: finds the conversation, starts it, or names the colleague who has it open. */
export async function openWithContact(agent: Agent, { contactId, handle }: CallableInput<'openConversation'>) {
  const [workspace, contact] = await Promise.all([
    readWorkspace(agent.workspaceId),
    readContact(agent.workspaceId, contactId),
  ]);
  if (!contact) throw new Forbidden('This contact no longer exists');
  const isContacts = waysToMessage(contact, workspace.defaultCountry).some(
    ({ channel, address }) => channel === handle.channel && address === handle.address,
  );
  if (!isContacts) throw new Refusal('The contact has no such address');

  const ref = conversationRefFor(workspace, handle);
  await ref
    .create({ ...newConversation(workspace, handle, contact), state: 'open', assigneeId: agent.id })
    .catch(unlessExists);

  const { state, assigneeId } = parse(conversationSchema, await ref.get());
  if (state === 'closed') await changeAsAgent(agent, { conversationId: ref.id, change: { type: 'reopen' } });
  if (state === 'open' && assigneeId !== agent.id && !agent.isSupervisor) {
    throw new Refusal(`Already taken by ${memberName(await readTeam(workspace.id), assigneeId)}`);
  }
  return { conversationId: ref.id };
}

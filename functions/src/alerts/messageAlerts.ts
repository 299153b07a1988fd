import { messageAlert, messageRecipients } from '../../../src/domain/alert';
import type { Conversation } from '../../../src/domain/conversation';
import { readActiveAgents, readPreferences } from '../workspace';
import { noticeAbout, postAlert } from './outbox';

export async function alertOfMessage(conversation: Conversation, messageId: string): Promise<void> {
  const { workspaceId } = conversation;
  const { first, backup } = messageRecipients(conversation, await readActiveAgents(workspaceId), Date.now());
  await Promise.all(
    [...first, ...backup].map(async (agent) => {
      const preferences = await readPreferences(agent.id);
      if (!preferences.messageAlerts) return;
      const content = first.includes(agent)
        ? messageAlert(conversation, preferences)
        : noticeAbout(conversation, 'New message, and nobody is there to answer it');
      await postAlert(workspaceId, agent.id, `message ${conversation.id} ${messageId}`, content);
    }),
  );
}

import { contactCache } from './contactCache';
import { conversationCache } from './conversationCache';
import { openAgentDatabase } from './database';
import { openDocuments, workTable } from './jsonTables';

/** What was in a conversation's composer. The id is the conversation's. */
export type Draft = { id: string; text: string; isNote: boolean };

/** Everything one agent keeps on the phone, apart from media files. */
export async function openLocal(agentId: string) {
  const db = await openAgentDatabase(agentId);
  return {
    db,
    documents: await openDocuments(db),
    conversations: conversationCache(db),
    contacts: contactCache(db),
    drafts: workTable<Draft>(db, 'drafts'),
  };
}
export type Local = Awaited<ReturnType<typeof openLocal>>;

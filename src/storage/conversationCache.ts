import type { Conversation, FilterScope } from '../domain/conversation';
import { clip } from '../domain/fields';
import { MAX_TEXT_LENGTH, OFFLINE_CONVERSATIONS } from '../domain/limits';
import type { Message } from '../domain/message';
import { fold } from '../domain/search';
import type { Database } from './database';

const MESSAGES_KEPT = 100;
const IN_SCOPE = 'state IN (SELECT value FROM json_each(?1)) AND (?2 IS NULL OR assignee_id = ?2)';
const LISTED = '(SELECT value FROM json_each(?))';

const scopeValues = ({ states, assigneeId }: FilterScope) => [JSON.stringify(states), assigneeId ?? null];
const searchable = ({ subject = '', text = '' }: Message) => fold(`${subject} ${clip(text, 5 * MAX_TEXT_LENGTH)}`);

export function conversationCache(db: Database) {
  const ids = async (sql: string, values: (string | number | null)[] = []) =>
    (await db.all<{ id: string }>(sql, values)).map(({ id }) => id);

  return {
    list: (scope: FilterScope) =>
      db.json<Conversation>(
        `SELECT json FROM conversations WHERE ${IN_SCOPE} ORDER BY last_message_at DESC LIMIT ${OFFLINE_CONVERSATIONS}`,
        ...scopeValues(scope),
      ),

    get: async (id: string) => (await db.json<Conversation>('SELECT json FROM conversations WHERE id = ?', id))[0],

    allIds: () => ids('SELECT id FROM conversations UNION SELECT conversation_id FROM threads'),

    idsInScopeAfter: (scope: FilterScope, time: number) =>
      ids(`SELECT id FROM conversations WHERE ${IN_SCOPE} AND last_message_at > ?3`, [...scopeValues(scope), time]),

    /** The newest conversations whose messages are missing or out of date. */
    idsWithStaleThread: () =>
      ids(`SELECT id FROM (SELECT * FROM conversations ORDER BY last_message_at DESC LIMIT ${OFFLINE_CONVERSATIONS}) AS c
           LEFT JOIN threads AS t ON t.conversation_id = c.id
           WHERE t.last_message_at IS NULL OR (t.last_message_at < c.last_message_at AND c.json ->> 'lastPreview' != '')`),

    // One statement for the whole list: it is atomic, and crosses to native code once.
    put: (conversations: Conversation[]) =>
      db.run(
        `REPLACE INTO conversations
         SELECT value ->> 'id', value ->> 'state', value ->> 'assigneeId', value ->> 'lastMessageAt', value
         FROM json_each(?)`,
        [JSON.stringify(conversations)],
      ),

    async remove(conversationIds: string[]) {
      const listed = [JSON.stringify(conversationIds)];
      await db.run(`DELETE FROM threads WHERE conversation_id IN ${LISTED}`, listed);
      await db.run(`DELETE FROM conversations WHERE id IN ${LISTED}`, listed);
    },

    thread: async (id: string) =>
      (await db.json<Message[]>('SELECT json FROM threads WHERE conversation_id = ?', id))[0],

    /** Takes the messages newest first. */
    putThread(id: string, messages: Message[]) {
      const kept = messages.slice(0, MESSAGES_KEPT);
      const values = [id, kept[0]?.sentAt ?? 0, kept.map(searchable).join('\n'), JSON.stringify(kept)];
      return db.run('REPLACE INTO threads VALUES (?, ?, ?, ?)', values);
    },

    /** For each conversation, its newest cached message that holds every term. */
    async searchMessages(terms: string[]) {
      const rows = await db.all<{ conversation: string; thread: string }>(
        `SELECT c.json AS conversation, t.json AS thread FROM threads AS t JOIN conversations AS c ON c.id = t.conversation_id
         WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(t.search_text, value) = 0)`,
        [JSON.stringify(terms)],
      );
      return rows.flatMap((row) => {
        const message = (JSON.parse(row.thread) as Message[]).find((candidate) => {
          const text = searchable(candidate);
          return terms.every((term) => text.includes(term));
        });
        return message ? [{ conversation: JSON.parse(row.conversation) as Conversation, message }] : [];
      });
    },
  };
}

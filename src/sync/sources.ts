import { colleaguesFeed } from '../api/agents';
import { callBacksFeed } from '../api/callBacks';
import { callsFeed, type CallsBy } from '../api/callRecords';
import { contactFeed, contactsFeed } from '../api/contacts';
import { contactConversationsFeed, conversationFeed, inboxFeed, waitingFeed } from '../api/conversations';
import type { Feed, Page } from '../api/feed';
import { threadFeed } from '../api/messages';
import { quickRepliesFeed } from '../api/quickReplies';
import type { Contact } from '../domain/contact';
import type { Conversation, FilterScope } from '../domain/conversation';
import type { Message } from '../domain/message';
import { longestWaitFirst } from '../domain/waiting';
import type { SessionContext } from './context';
import type { Source } from './liveData';
import { MESSAGES_FETCHED, type OfflineCopy } from './offlineCopy';

/** The tab badge counts an agent's own conversations, so they are fetched in one go. */
const OWN_PAGE_SIZE = 100;

const scopeKey = ({ states, assigneeId = '' }: FilterScope) => `${states.join()} ${assigneeId}`;

/** An empty copy is not shown: it cannot be told from one that was never made. */
const asPage = <T>(rows: T[] | undefined): Page<T> | undefined => (rows?.length ? { rows, hasMore: false } : undefined);

/** Everything that screens can show live. */
export function createSources({ remote, local }: SessionContext, copy: OfflineCopy) {
  const keptWhole = <T>(key: string, feed: Feed<T>): Source<T> => ({
    key,
    feed,
    load: async () => local.documents.get<T>(key),
    save: async (value) => local.documents.set(key, value),
  });

  return {
    inbox: (scope: FilterScope): Source<Page<Conversation>> => ({
      key: `inbox ${scopeKey(scope)}`,
      feed: inboxFeed(remote, scope, scope.assigneeId ? OWN_PAGE_SIZE : undefined),
      load: () => local.conversations.list(scope).then(asPage),
      save: (page) => copy.keepInbox(scope, page),
    }),

    waiting: (scope: FilterScope, pageSize?: number): Source<Page<Conversation>> => ({
      key: `waiting ${scopeKey(scope)} ${pageSize}`,
      feed: waitingFeed(remote, scope, pageSize),
      async load() {
        const cached = await local.conversations.list(scope);
        return asPage(cached.filter(({ waitingSince }) => waitingSince !== null).sort(longestWaitFirst));
      },
    }),

    contactConversations: (contactId: string, scope: FilterScope): Source<Page<Conversation>> => ({
      key: `conversations ${contactId} ${scopeKey(scope)}`,
      feed: contactConversationsFeed(remote, scope, contactId),
      load: async () => asPage((await local.conversations.list(scope)).filter((row) => row.contactId === contactId)),
    }),

    conversation: (id: string): Source<Conversation | null> => ({
      key: `conversation ${id}`,
      feed: conversationFeed(remote, id),
      load: () => local.conversations.get(id),
      save: (conversation) => copy.keepConversation(id, conversation),
      evict: () => copy.keepConversation(id, null),
    }),

    thread: (id: string): Source<Page<Message>> => ({
      key: `thread ${id}`,
      feed: threadFeed(remote, id),
      async load() {
        const rows = await local.conversations.thread(id);
        return rows && { rows, hasMore: rows.length >= MESSAGES_FETCHED };
      },
      save: ({ rows }) => copy.keepThread(id, rows),
    }),

    contacts: (): Source<Page<Contact>> => ({
      key: 'contacts',
      feed: contactsFeed(remote),
      load: () => local.contacts.all().then(asPage),
      save: ({ rows, hasMore }) => local.contacts.putFirst(rows, !hasMore),
    }),

    contact: (id: string): Source<Contact | null> => ({
      key: `contact ${id}`,
      feed: contactFeed(remote, id),
      load: () => local.contacts.get(id),
      save: (contact) => (contact ? local.contacts.put([contact]) : local.contacts.remove(id)),
    }),

    callsWith: (field: CallsBy, value: string) => ({
      key: `calls ${field} ${value}`,
      feed: callsFeed(remote, field, value),
    }),
    recentCalls: () => keptWhole('recentCalls', callsFeed(remote, 'agentId', remote.agentId)),
    callBacks: () => keptWhole('callBacks', callBacksFeed(remote)),
    quickReplies: () => keptWhole('quickReplies', quickRepliesFeed(remote)),
    colleagues: () => ({ key: 'colleagues', feed: colleaguesFeed(remote) }),
  };
}
export type Sources = ReturnType<typeof createSources>;

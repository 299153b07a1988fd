import { readContacts } from '../api/contacts';
import { readConversation, readLatestConversations } from '../api/conversations';
import { isDenied } from '../api/errors';
import type { Page } from '../api/feed';
import { readLatestMessages } from '../api/messages';
import { filterScope, type Conversation, type FilterScope } from '../domain/conversation';
import { HOUR, MINUTE, OFFLINE_CONTACTS, OFFLINE_CONVERSATIONS, SECOND } from '../domain/limits';
import type { Message } from '../domain/message';
import { bestEffort, createLane } from '../lib/async';
import { createEmitter } from '../lib/store';
import type { SessionContext } from './context';

export const MESSAGES_FETCHED = 15;
const FULL_COPY_INTERVAL = 6 * HOUR;
/** The copy waits for the screen's own reads, and gathers a burst of changes into one fetch. */
const SETTLE_TIME = SECOND;

/** Keeps the newest conversations, their messages and the contacts on the phone, and nothing the agent has lost. */
export function startOfflineCopy({ remote, local, device, network, agent }: SessionContext) {
  const inOrder = createLane();
  const threadSeen = createEmitter<Message[]>();
  const stored = new WeakSet<Conversation>();
  const changedLists = new Map<string, { scope: FilterScope; page: Page<Conversation> }>();
  let copiedAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function evict(ids: string[]) {
    if (ids.length === 0) return;
    await local.conversations.remove(ids);
    await device.files.removeFolders(ids);
  }

  const keepConversation = (id: string, conversation: Conversation | null): Promise<unknown> =>
    conversation ? local.conversations.put([conversation]) : evict([id]);

  function keepThread(id: string, messages: Message[]) {
    threadSeen.emit(messages);
    return local.conversations.putThread(id, messages);
  }

  async function copyLists() {
    const before = await local.conversations.allIds();
    const [conversations, contacts] = await Promise.all([
      readLatestConversations(remote, agent.get(), OFFLINE_CONVERSATIONS),
      readContacts(remote, OFFLINE_CONTACTS),
    ]);
    await local.conversations.put(conversations);
    // The agent's own open conversations stay whatever their age. Their listener keeps them true.
    const own = await local.conversations.idsInScopeAfter(filterScope('mine', remote.agentId), -1);
    const kept = new Set([...own, ...conversations.map(({ id }) => id)]);
    await evict(before.filter((id) => !kept.has(id)));
    await local.contacts.putFirst(contacts, true);
    copiedAt = Date.now();
  }

  async function catchUp() {
    if (isStopped || !network.online.get()) return;
    if (Date.now() - copiedAt >= FULL_COPY_INTERVAL) await copyLists();
    for (const id of await local.conversations.idsWithStaleThread()) {
      await readLatestMessages(remote, id, MESSAGES_FETCHED).then<unknown, unknown>(
        (messages) => keepThread(id, messages),
        (error) => (isDenied(error) ? evict([id]) : Promise.reject(error)),
      );
    }
  }

  function catchUpSoon() {
    timer ??= setTimeout(() => {
      timer = undefined;
      changedLists.forEach(({ scope, page }) => bestEffort(followLeavers(scope, page)));
      changedLists.clear();
      bestEffort(inOrder(catchUp));
    }, SETTLE_TIME);
  }

  /** Finds out what became of the conversations that the copy has in a list and the server no longer does. */
  async function followLeavers(scope: FilterScope, { rows, hasMore }: Page<Conversation>) {
    const listed = new Set(rows.map(({ id }) => id));
    const oldest = hasMore ? (rows.at(-1)?.lastMessageAt ?? -1) : -1;
    const gone = (await local.conversations.idsInScopeAfter(scope, oldest)).filter((id) => !listed.has(id));
    // Nearly all that leave Unassigned were taken by a colleague, and asking about each would cost a read.
    if (!scope.states.includes('open') && !agent.get().isSupervisor) return evict(gone);
    await Promise.all(gone.map(async (id) => keepConversation(id, await readConversation(remote, id))));
  }

  catchUpSoon();
  const stopWatchingNetwork = network.onRenewed(catchUpSoon);
  const interval = setInterval(catchUpSoon, 5 * MINUTE);

  return {
    keepConversation,
    keepThread,
    onThread: threadSeen.listen,

    async keepInbox(scope: FilterScope, page: Page<Conversation>) {
      // Leavers are looked at a moment later, when the list that one has moved to has reported too.
      changedLists.set(JSON.stringify(scope), { scope, page });
      catchUpSoon();
      const changed = page.rows.filter((row) => !stored.has(row));
      changed.forEach((row) => stored.add(row));
      if (changed.length > 0) await local.conversations.put(changed);
    },

    stop() {
      isStopped = true;
      stopWatchingNetwork();
      clearTimeout(timer);
      clearInterval(interval);
    },
  };
}
export type OfflineCopy = ReturnType<typeof startOfflineCopy>;

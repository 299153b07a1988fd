import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { searchContacts } from '../api/contacts';
import { asRefusal } from '../api/errors';
import { onePerCall } from '../domain/callRecord';
import { byName, contactTexts, type Contact, type ContactDraft } from '../domain/contact';
import { readableScopes } from '../domain/conversation';
import type { Handle } from '../domain/handle';
import type { Refusal } from '../domain/refusal';
import { matchesTerms } from '../domain/search';
import { useSession } from '../providers/services';
import { withPendingContacts } from '../sync/overlays';
import { toast, toastError } from '../ui';
import { useAgent } from './useAccount';
import { useLive, useLiveRows, type Listing } from './useLive';
import { useSearch } from './useSearch';
import { useOfflineWrites, useSubmit } from './useWrites';

export function useContacts(): Listing<Contact> {
  const { sources } = useSession();
  const agent = useAgent();
  const queue = useOfflineWrites();
  const stored = useLiveRows(useMemo(() => sources.contacts(), [sources]));
  return {
    ...stored,
    rows: useMemo(() => withPendingContacts(stored.rows, queue, agent), [stored.rows, queue, agent]),
  };
}

export function useContactSearch(query: string) {
  const { remote, local } = useSession();
  const agent = useAgent();
  const queue = useOfflineWrites();
  return useSearch<Contact>(query, {
    name: 'contacts',
    compare: byName,
    onServer: (terms) => searchContacts(remote, terms),
    onPhone: async (terms) =>
      withPendingContacts(await local.contacts.all(), queue, agent).filter((contact) =>
        matchesTerms(contactTexts(contact), terms),
      ),
  });
}

export function useContact(id: string | null | undefined) {
  const { sources } = useSession();
  const { value, status, retry } = useLive(useMemo(() => (id ? sources.contact(id) : null), [sources, id]));
  const contact = withPendingContacts(value ? [value] : [], useOfflineWrites(), useAgent()).find(
    (row) => row.id === id,
  );
  return { contact, status, retry };
}

/** The contact's calls, and those of their conversations that the agent may read, newest first. */
export function useContactHistory(contactId: string) {
  const { sources } = useSession();
  const agent = useAgent();
  const [firstSource = null, secondSource = null] = useMemo(
    () => readableScopes(agent).map((scope) => sources.contactConversations(contactId, scope)),
    [sources, agent, contactId],
  );
  const conversations = [...useLiveRows(firstSource).rows, ...useLiveRows(secondSource).rows];
  const calls = useLiveRows(useMemo(() => sources.callsWith('contactId', contactId), [sources, contactId]));
  const rows = [
    ...conversations.map((conversation) => ({ at: conversation.lastMessageAt, conversation })),
    ...onePerCall(calls.rows).map((record) => ({ at: record.startedAt, record })),
  ];
  return { ...calls, rows: rows.sort((a, b) => b.at - a.at) };
}

export function useContactActions() {
  const { remote, local } = useSession();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const submit = useSubmit();

  function showRefusal(refusal: Refusal) {
    const id = refusal.contactId;
    if (!id) return toastError(refusal);
    toast(refusal.message, 'danger', { label: 'View contact', onPress: () => navigation.navigate('Contact', { id }) });
  }

  async function write(contact: Contact | undefined, draft: ContactDraft | null) {
    const contactId = contact?.id ?? randomUUID();
    const stands = await submit({ kind: 'contact', contactId, draft, isNew: !contact }, showRefusal);
    // A search may be showing underneath.
    void queries.invalidateQueries({ queryKey: ['search'] });
    return stands;
  }

  async function findConversation(contactId: string, handle: Handle) {
    try {
      return (await remote.call('openConversation', { contactId, handle })).conversationId;
    } catch (error) {
      // Without a connection, one that is on the phone can still be read.
      const cached = asRefusal(error)
        ? []
        : await local.conversations.list({ states: ['open', 'unassigned', 'closed'] });
      const known = cached.find((row) => row.contactId === contactId && row.channel === handle.channel);
      if (!known) toastError(asRefusal(error));
      return known?.id;
    }
  }

  return {
    save: (contact: Contact | undefined, draft: ContactDraft) => write(contact, draft),
    remove: (contact: Contact) => write(contact, null),
    async message(contactId: string, handle: Handle) {
      const id = await findConversation(contactId, handle);
      if (id) navigation.navigate('Conversation', { id });
    },
  };
}

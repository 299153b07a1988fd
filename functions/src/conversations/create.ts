import { contactTexts, type Contact } from '../../../src/domain/contact';
import { handleKey, type Handle } from '../../../src/domain/handle';
import { searchKeys } from '../../../src/domain/search';
import type { Workspace } from '../../../src/domain/workspace';
import { conversations, idFor } from '../database';

/** The id follows from the channel and handle, so two writers can never start two conversations. */
export function conversationRefFor({ id, defaultCountry }: Workspace, handle: Handle) {
  return conversations().doc(idFor(id, handle.channel, handleKey(handle, defaultCountry)));
}

/** What a conversation copies from its contact, so that the inbox needs no second read to show or find it. */
export function contactLink(address: string, contact: Contact | null) {
  const searchTexts = [...new Set([address, ...(contact ? contactTexts(contact) : [])])].filter(Boolean);
  return {
    contactId: contact?.id ?? null,
    contactName: contact?.name ?? null,
    searchTexts,
    searchKeys: searchKeys(searchTexts),
  };
}

export function newConversation(workspace: Workspace, handle: Handle, contact: Contact) {
  return {
    workspaceId: workspace.id,
    ...handle,
    handleKey: handleKey(handle, workspace.defaultCountry),
    ...contactLink(handle.address, contact),
    state: 'unassigned',
    assigneeId: null,
    createdAt: new Date(),
    lastMessageAt: new Date(),
    lastPreview: '',
    inboundCount: 0,
    unreadBy: {},
    waitingSince: null,
  };
}

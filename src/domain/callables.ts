import { z } from 'zod';
import { conversationChangeSchema } from './conversationChange';
import { documentId } from './fields';
import { handleSchema } from './handle';

export const callableInputs = {
  sipCredentials: z.unknown(),
  changeConversation: z.object({ conversationId: documentId, change: conversationChangeSchema }),
  openConversation: z.object({ contactId: documentId, handle: handleSchema }),
  changeContact: z.discriminatedUnion('type', [
    z.object({ type: z.literal('save'), contactId: documentId, draft: z.unknown() }),
    // `link` follows an owner's own save or delete, to bring the contact's conversations and calls up to date.
    z.object({ type: z.enum(['delete', 'link']), contactId: documentId }),
  ]),
};

export type SipCredentials = {
  webSocketUrl: string;
  uri: string;
  authorizationUser: string;
  password: string;
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  /** A length rather than a time, since the phone's clock may be wrong. */
  ttlSec: number;
};

export type CallableName = keyof typeof callableInputs;
export type CallableInput<Name extends CallableName> = z.infer<(typeof callableInputs)[Name]>;
export type CallableOutputs = {
  sipCredentials: SipCredentials;
  changeConversation: void;
  openConversation: { conversationId: string };
  changeContact: void;
};

import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { QuickReply } from '../domain/quickReply';
import { useSession } from '../providers/services';
import { useLiveRows } from './useLive';
import { useSubmit } from './useWrites';

export function useQuickReplies() {
  const { sources } = useSession();
  const submit = useSubmit();
  return {
    ...useLiveRows(useMemo(() => sources.quickReplies(), [sources])),
    save: (draft: Pick<QuickReply, 'shortcut' | 'text'>, replyId: string = randomUUID()) =>
      submit({ kind: 'quickReply', replyId, draft }),
    remove: (replyId: string) => submit({ kind: 'quickReply', replyId, draft: null }),
  };
}

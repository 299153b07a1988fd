import { useState } from 'react';
import { customerName, type Conversation } from '../../domain/conversation';
import { useAgent } from '../../hooks/useAccount';
import { useChangeConversation } from '../../hooks/useConversation';
import {
  ArrowLeftRightIcon,
  CheckCheckIcon,
  CircleCheckIcon,
  EllipsisVerticalIcon,
  IconButton,
  ListItem,
  RotateCcwIcon,
  Sheet,
  Undo2Icon,
  useConfirm,
  type IconType,
} from '../../ui';
import { ReassignSheet } from './ReassignSheet';

export function ConversationMenu({ conversation }: { conversation: Conversation }) {
  const { state, waitingSince, inboundCount: seenCount } = conversation;
  const { isSupervisor } = useAgent();
  const change = useChangeConversation(conversation);
  const confirm = useConfirm();
  const [sheet, setSheet] = useState<'menu' | 'reassign' | null>(null);
  const isWaiting = waitingSince !== null;
  const isClosed = state === 'closed';

  async function close() {
    const question = {
      title: 'Close without a reply?',
      body: `${customerName(conversation)} is still waiting for an answer.`,
      yes: 'Close anyway',
    };
    if (!isWaiting || (await confirm(question))) await change({ type: 'close', seenCount, withoutReply: isWaiting });
  }

  const item = (title: string, icon: IconType, run: () => unknown) => {
    const onPress = () => {
      setSheet(null);
      run();
    };
    return <ListItem title={title} icon={icon} onPress={onPress} />;
  };

  return (
    <>
      <IconButton icon={EllipsisVerticalIcon} label="More actions" ink="text" onPress={() => setSheet('menu')} />
      {sheet === 'reassign' && <ReassignSheet conversation={conversation} onClose={() => setSheet(null)} />}
      {sheet === 'menu' && (
        <Sheet title="Conversation" onClose={() => setSheet(null)}>
          {isClosed
            ? item('Reopen', RotateCcwIcon, () => change({ type: 'reopen' }))
            : item('Close', CircleCheckIcon, close)}
          {isWaiting && item('No reply needed', CheckCheckIcon, () => change({ type: 'noReplyNeeded', seenCount }))}
          {isSupervisor && !isClosed && item('Reassign', ArrowLeftRightIcon, () => setSheet('reassign'))}
          {state === 'open' && item('Release to Unassigned', Undo2Icon, () => change({ type: 'release' }))}
        </Sheet>
      )}
    </>
  );
}

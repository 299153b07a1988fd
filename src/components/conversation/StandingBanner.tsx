import type { Conversation } from '../../domain/conversation';
import { useChangeConversation } from '../../hooks/useConversation';
import { Banner, ClockIcon, UserCheckIcon, type Action } from '../../ui';
import { useWait } from '../WaitTag';

function WaitBanner({ since, action }: { since: number; action: Action }) {
  const { label, tone } = useWait(since);
  return <Banner icon={ClockIcon} tone={tone === 'secondary' ? 'accent' : tone} text={label} actions={[action]} />;
}

/** What the conversation needs next, under its header. */
export function StandingBanner({ conversation }: { conversation: Conversation }) {
  const { state, waitingSince, inboundCount } = conversation;
  const change = useChangeConversation(conversation);
  const action =
    state === 'unassigned'
      ? { label: 'Assign to me', onPress: () => change({ type: 'claim' }) }
      : { label: 'No reply needed', onPress: () => change({ type: 'noReplyNeeded', seenCount: inboundCount }) };

  if (waitingSince !== null) return <WaitBanner since={waitingSince} action={action} />;
  if (state !== 'unassigned') return null;
  return <Banner icon={UserCheckIcon} tone="accent" text="Nobody has this yet" actions={[action]} />;
}

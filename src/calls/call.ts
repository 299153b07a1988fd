import { showNumber } from '../domain/phoneNumber';

export type Party = { number: string; name: string | null; contactId: string | null };

export type Call = Party & {
  id: string;
  direction: 'in' | 'out';
  /** `connecting` runs from Accept until the call is up, which includes waiting for a pushed call's INVITE. */
  phase: 'ringing' | 'dialling' | 'connecting' | 'active' | 'reconnecting';
  queue: boolean;
  startedAt: number;
  answeredAt: number | null;
  muted: boolean;
  held: boolean;
  heldByPeer: boolean;
  /** The far end is ringing and sends no sound of its own. */
  ringback: boolean;
  weak: boolean;
  transferring: boolean;
  /** On the consultation of an attended transfer: the call that is to be handed over. */
  consultsFor: string | null;
};

export type EndReason =
  | 'hungUp'
  | 'peerHungUp'
  | 'transferred'
  | 'declined'
  | 'unanswered'
  | 'answeredElsewhere'
  | 'busy'
  | 'unknownNumber'
  | 'refused'
  | 'unreachable'
  | 'dropped'
  | 'noMicrophone';

export type EndedCall = Call & { reason: EndReason; endedAt: number };

export function newCall(fields: Pick<Call, 'id' | 'direction' | 'number'> & Partial<Call>): Call {
  return {
    phase: fields.direction === 'in' ? 'ringing' : 'dialling',
    name: null,
    contactId: null,
    queue: false,
    startedAt: Date.now(),
    answeredAt: null,
    muted: false,
    held: false,
    heldByPeer: false,
    ringback: false,
    weak: false,
    transferring: false,
    consultsFor: null,
    ...fields,
  };
}

export const partyLabel = ({ name, number }: Pick<Party, 'name' | 'number'>) => name ?? showNumber(number);

/** The agent has placed or accepted it. */
export const isEngaged = (call: Call) => call.phase !== 'ringing';

/** The call that the agent is talking on, or else the one they held last. */
export function frontCall(calls: Call[]): Call | undefined {
  const engaged = calls.filter(isEngaged);
  return engaged.find((call) => !call.held) ?? engaged.at(-1);
}

import type { Listen } from '../lib/store';
import type { Call, EndReason } from './call';

export type LegEvent =
  | { type: 'answered' }
  | { type: 'ended'; reason: EndReason }
  | { type: 'health'; reconnecting: boolean; weak: boolean }
  | { type: 'changed'; changes: Partial<Pick<Call, 'ringback' | 'heldByPeer'>> }
  /** The far end has handed us over to someone else. */
  | { type: 'newPeer'; number: string; name: string | null };

/** One call's signalling and media. Commands never throw, and wait for the network where they must. */
export type Leg = {
  listen: Listen<LegEvent>;
  answer(microphone: MediaStream): void;
  end(reason: EndReason): void;
  setMuted(on: boolean): void;
  setHeld(on: boolean): void;
  sendDigits(digits: string): void;
  /** Resolves to whether the new party answered. */
  transfer(number: string, replacing?: Leg): Promise<boolean>;
};

/** An incoming call as a push or an INVITE describes it. */
export type Offer = Pick<Call, 'id' | 'number' | 'name' | 'queue'>;

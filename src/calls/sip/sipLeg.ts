import type { OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { CountryCode } from 'libphonenumber-js';
import { RECONNECT_TIMEOUT, RING_TIMEOUT, SECOND } from '../../domain/limits';
import { bestEffort, orAfter } from '../../lib/async';
import { createEmitter, when, type Observable, type Stop } from '../../lib/store';
import type { CallMedia } from '../../native/device';
import type { EndReason } from '../call';
import type { Leg, LegEvent } from '../leg';
import { createDialogQueue } from './dialogQueue';
import { readFailure, readParty, sipTarget } from './headers';
import { sendWithFirstGoodCandidate } from './iceGathering';
import { createMediaWatch, sampleMedia } from './mediaWatch';

const WATCH_INTERVAL = SECOND / 2;
const REOPEN_INTERVAL = 4 * SECOND;
const TRANSFER_TIMEOUT = RING_TIMEOUT + 10 * SECOND;

/** What a leg needs of the line that carries it. */
export type LegLine = {
  state: Observable<string>;
  reopen(): void;
  /** Connects now if the socket is closed, without waiting out the back-off. */
  redial(): void;
  iceServers(): RTCIceServer[];
  country(): CountryCode;
  play: CallMedia['play'];
};

export const sessionOptions = (line: LegLine, mediaStream: MediaStream | undefined) => ({
  mediaStream,
  pcConfig: { iceServers: line.iceServers() },
  // jssip offers 90 s, and gives up when a PBX demands more.
  sessionTimersExpires: 1800,
});

export class SipLeg implements Leg {
  private readonly events = createEmitter<LegEvent>();
  readonly listen = this.events.listen;
  private readonly isConnected = () => this.line.state.get() === 'ready';
  private readonly queue = createDialogQueue(() => this.session, this.isConnected);
  private readonly cleanUp: Stop[] = [];
  /** The session that takes over when the far end transfers us, while it is being set up. */
  private successor: RTCSession | undefined;
  private muted = false;
  private socketLostAt = 0;
  private reopenedAt = 0;

  constructor(
    private readonly line: LegLine,
    private session: RTCSession,
    private microphone?: MediaStream,
  ) {
    this.bind(session);
    session.once('accepted', () => {
      this.watchMedia();
      this.events.emit({ type: 'answered' });
    });
    this.cleanUp.push(line.state.listen(() => this.followLine()));
  }

  answer(microphone: MediaStream) {
    this.microphone = microphone;
    this.session.answer(sessionOptions(this.line, microphone));
    this.setMuted(this.muted);
  }

  end(reason: EndReason) {
    this.cleanUp.splice(0).forEach((stop) => stop());
    for (const session of [this.session, this.successor]) {
      if (!session || session.isEnded()) continue;
      // 603 would also cancel the colleagues who are ringing.
      const isRinging = session.direction === 'incoming' && !session.isEstablished();
      const options = isRinging ? { status_code: reason === 'unanswered' ? 480 : 486 } : {};
      const terminate = () => session.isEnded() || session.terminate(options);
      // A BYE sent now would be lost, and leave the customer on a silent line.
      if (this.isConnected()) terminate();
      else void when(this.line.state, this.isConnected, RING_TIMEOUT).then(terminate);
    }
  }

  setMuted(on: boolean) {
    this.muted = on;
    if (!this.microphone || this.session.isEnded()) return;
    if (on) this.session.mute();
    else this.session.unmute();
    // jssip reaches only tracks that it has already attached.
    const { local, remote } = this.session.isOnHold();
    for (const track of this.microphone.getAudioTracks()) track.enabled = !on && !local && !remote;
  }

  setHeld(on: boolean) {
    this.queue.setHeld(on);
    // The re-INVITE may have to wait, and the caller must not hear what is said meanwhile.
    if (on) this.microphone?.getAudioTracks().forEach((track) => (track.enabled = false));
    else this.setMuted(this.muted);
  }

  /** By SIP INFO, jssip's default: react-native-webrtc cannot send tones in the media. */
  sendDigits(digits: string) {
    const tones = digits.replace(/[^\d*#]/g, '');
    if (tones) this.queue.run((session) => session.sendDTMF(tones, { interToneGap: 70 }));
  }

  transfer(number: string, replacing?: Leg) {
    const target = sipTarget(number);
    const outcome = new Promise<boolean>((resolve) => {
      const failed = () => resolve(false);
      const eventHandlers = { accepted: () => resolve(true), failed, requestFailed: failed };
      const replaces = replacing instanceof SipLeg ? replacing.session : undefined;
      this.cleanUp.push(failed);
      this.queue.run((session) => session.refer(target, { replaces, eventHandlers }));
    });
    return orAfter(TRANSFER_TIMEOUT, false, outcome);
  }

  private bind(session: RTCSession) {
    const emit = (event: LegEvent) => session === this.session && this.events.emit(event);
    const ended = (reason: EndReason) => this.successor ?? emit({ type: 'ended', reason });
    const holdChanged = () => emit({ type: 'changed', changes: { heldByPeer: session.isOnHold().remote } });
    const playFarEnd = (connection: RTCPeerConnection) =>
      connection.addEventListener('track', ({ track }) => this.line.play && this.cleanUp.push(this.line.play(track)));

    sendWithFirstGoodCandidate(session, this.line.iceServers());
    if (session.connection) playFarEnd(session.connection);
    else session.on('peerconnection', ({ peerconnection }) => playFarEnd(peerconnection));

    session.on('progress', ({ response }: OutgoingEvent) => {
      if (response) emit({ type: 'changed', changes: { ringback: !session.connection.remoteDescription } });
    });
    session.on('confirmed', this.queue.advance);
    session.on('hold', holdChanged);
    session.on('unhold', holdChanged);
    session.on('failed', (event) => ended(readFailure(event)));
    session.on('ended', ({ cause }) =>
      ended(['Terminated', 'Dialog Error'].includes(cause) ? 'peerHungUp' : 'dropped'),
    );

    const options = () => sessionOptions(this.line, this.microphone);
    session.on('refer', ({ accept }) => accept((next: RTCSession) => this.handOverTo(next), options()));
    session.on('replaces', ({ accept }) =>
      accept((next: RTCSession) => {
        this.handOverTo(next);
        next.answer(options());
      }),
    );
  }

  /** We are being transferred. To the agent it stays one call, with a new party once they have answered. */
  private handOverTo(next: RTCSession) {
    this.successor = next;
    this.bind(next);
    next.on('failed', () => {
      this.successor = undefined;
      if (this.session.isEnded()) this.events.emit({ type: 'ended', reason: 'peerHungUp' });
    });
    next.once('confirmed', () => {
      const previous = this.session;
      this.session = next;
      this.successor = undefined;
      this.queue.sessionReplaced();
      this.setMuted(this.muted);
      if (!previous.isEnded()) previous.terminate();
      this.events.emit({ type: 'changed', changes: { heldByPeer: false } });
      this.events.emit({ type: 'newPeer', ...readParty(next.remote_identity, this.line.country()) });
    });
  }

  private followLine() {
    if (this.isConnected()) return this.queue.advance();
    if (this.session.isEstablished()) {
      if (!this.queue.isRecovering()) this.socketLostAt = this.reopenedAt = Date.now();
      this.queue.socketLost();
    } else if (this.session.direction === 'incoming') {
      // The INVITE's transaction died with the socket, so the call can no longer be answered.
      this.events.emit({ type: 'ended', reason: 'unanswered' });
    }
  }

  private watchMedia() {
    const judge = createMediaWatch(Date.now());
    const check = async () => {
      if (this.session.isEnded()) return;
      const sample = await sampleMedia(this.session.connection);
      const now = Date.now();
      const { silent, dead, weak } = judge(sample, now);
      if (dead) return this.events.emit({ type: 'ended', reason: 'dropped' });

      // A call whose sound still flows is not given up, however long the socket stays away.
      const reconnecting = silent || (this.queue.isRecovering() && now - this.socketLostAt < RECONNECT_TIMEOUT);
      this.events.emit({ type: 'health', reconnecting, weak });

      // Silence often means that the socket is dead too, and has not noticed.
      if (silent && !this.queue.isNegotiating() && now - this.reopenedAt >= REOPEN_INTERVAL) {
        this.reopenedAt = now;
        this.line.reopen();
      } else if (!this.isConnected()) this.line.redial();
      this.queue.advance();
    };
    const timer = setInterval(() => bestEffort(check()), WATCH_INTERVAL);
    this.cleanUp.push(() => clearInterval(timer));
  }
}

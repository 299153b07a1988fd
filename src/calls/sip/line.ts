import { UA } from 'jssip';
import type { RTCSessionEvent } from 'jssip/lib/UA';
import type { CountryCode } from 'libphonenumber-js';
import type { SipCredentials } from '../../domain/callables';
import { MINUTE, SECOND } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { createEmitter, createStore, type Observable } from '../../lib/store';
import type { CallMedia } from '../../native/device';
import type { Leg, Offer } from '../leg';
import { CountingSocket } from './countingSocket';
import { readOffer, sipTarget } from './headers';
import { SipLeg, sessionOptions, type LegLine } from './sipLeg';

export type LineState = 'connecting' | 'ready' | 'unreachable' | 'refused' | 'notSetUp';

/** Short, because each renewal also keeps the NAT open and finds a dead socket. */
const REGISTRATION_SECONDS = 120;
const WAKE_PATIENCE = 1.5 * SECOND;

type Dependencies = {
  /** Rejects with a Refusal when the workspace has no PBX. */
  fetchCredentials(): Promise<SipCredentials>;
  /** Stays the same across restarts, so that a new registration replaces the old one. */
  instanceId: string;
  country(): CountryCode;
  play: CallMedia['play'];
};

/** The agent's registration with the PBX: its socket, and credentials that renew before they expire. */
export function openLine({ fetchCredentials, instanceId, country, play }: Dependencies) {
  const state = createStore<LineState>('connecting');
  const invited = createEmitter<{ offer: Offer; leg: Leg }>();
  let client: { ua: UA; socket: CountingSocket; credentials: SipCredentials } | undefined;
  let renewTimer: ReturnType<typeof setTimeout> | undefined;
  let renewAt = 0;
  let failures = 0;
  let isRenewing = false;
  let isStopped = false;

  function renewIn(delay: number) {
    clearTimeout(renewTimer);
    if (!isStopped) renewTimer = setTimeout(renew, delay);
  }
  const renewAfterFailure = () => renewIn(Math.min(SECOND * 2 ** failures++, MINUTE));

  /** Replaces the socket and keeps the calls, which stopping the user agent would end. */
  function reopen() {
    if (isStopped) return;
    // A phone that slept through its renewal has stale credentials.
    if (Date.now() >= renewAt) void renew();
    if (!client) return;
    client.socket.disconnect();
    client.socket.ondisconnect(false);
    state.set('connecting');
    client.socket.connect();
  }

  const forLegs: LegLine = {
    state,
    reopen,
    country,
    play,
    redial: () => isStopped || client?.socket.connect(),
    iceServers: () => client?.credentials.iceServers ?? [],
  };

  function connect(credentials: SipCredentials) {
    client?.ua.removeAllListeners().stop();
    const socket = new CountingSocket(credentials.webSocketUrl);
    const ua = new UA({
      sockets: [socket],
      uri: credentials.uri,
      authorization_user: credentials.authorizationUser,
      password: credentials.password,
      instance_id: instanceId,
      register_expires: REGISTRATION_SECONDS,
      connection_recovery_min_interval: 1,
      connection_recovery_max_interval: 8,
      user_agent: 'Hailwell',
    });
    client = { ua, socket, credentials };

    ua.on('registered', () => {
      failures = 0;
      state.set('ready');
    });
    ua.on('disconnected', () => {
      // A working line that drops is tried again at once. Only a second failure is worth showing.
      const wasReady = state.get() === 'ready';
      state.set(wasReady ? 'connecting' : 'unreachable');
      if (wasReady) queueMicrotask(forLegs.redial);
    });
    ua.on('registrationFailed', ({ response, cause }) => {
      if (response) {
        state.set(response.status_code < 500 ? 'refused' : 'unreachable');
        renewAfterFailure();
      } else if (cause === 'Request Timeout') queueMicrotask(reopen);
    });
    ua.on('newRTCSession', ({ originator, session, request }: RTCSessionEvent) => {
      // An INVITE that replaces a call belongs to that call's leg.
      if (originator !== 'remote' || request.hasHeader('Replaces')) return;
      invited.emit({ offer: readOffer(request, country()), leg: new SipLeg(forLegs, session) });
    });
    ua.start();
  }

  async function renew() {
    if (isRenewing) return;
    isRenewing = true;
    try {
      const credentials = await fetchCredentials();
      if (isStopped) return;
      const lifetime = credentials.ttlSec * SECOND;
      renewAt = Date.now() + lifetime / 2;
      renewIn(lifetime / 2);
      if (client?.credentials.uri !== credentials.uri || client.credentials.webSocketUrl !== credentials.webSocketUrl) {
        return connect(credentials);
      }
      client.credentials = credentials;
      client.ua.set('authorization_user', credentials.authorizationUser);
      client.ua.set('password', credentials.password);
      if (client.ua.isConnected()) client.ua.register();
    } catch (error) {
      if (!client) state.set(error instanceof Refusal ? 'notSetUp' : 'unreachable');
      renewAfterFailure();
    } finally {
      isRenewing = false;
    }
  }

  void renew();

  return {
    state: state as Observable<LineState>,
    onInvite: invited.listen,
    reopen,

    /** Starts over with fresh credentials, in case the administrator has changed something. */
    retry() {
      renewAt = 0;
      reopen();
    },

    /**
     * For a pushed call, which the PBX holds until we register. The socket is tried before it is replaced, because
     * the INVITE may be on it at this moment.
     */
    wake() {
      if (!client || state.get() !== 'ready') return reopen();
      const heardBefore = client.socket.messagesHeard;
      client.ua.register();
      setTimeout(() => client?.socket.messagesHeard === heardBefore && reopen(), WAKE_PATIENCE);
    },

    place(number: string, microphone: MediaStream): Leg {
      if (!client) throw new Error('The line is not registered');
      return new SipLeg(forLegs, client.ua.call(sipTarget(number), sessionOptions(forLegs, microphone)), microphone);
    },

    stop() {
      isStopped = true;
      clearTimeout(renewTimer);
      client?.ua.removeAllListeners().stop();
    },
  };
}

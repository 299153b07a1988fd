import type { RTCSession } from 'jssip/lib/RTCSession';

/**
 * jssip ends a call when a re-INVITE meets a closed socket or another re-INVITE. This holds what is wanted of the
 * dialog, and sends one request at a time whenever it can.
 */
export function createDialogQueue(current: () => RTCSession, isConnected: () => boolean) {
  const tasks: ((session: RTCSession) => void)[] = [];
  let held = false;
  let restart: 'none' | 'wanted' | 'sent' = 'none';
  let isNegotiating = false;

  function finished() {
    isNegotiating = false;
    if (restart === 'sent') restart = 'none';
    advance();
  }

  function advance() {
    const session = current();
    const isIdle = session.status === session.C.STATUS_CONFIRMED && session.isReadyToReOffer();
    if (isNegotiating || !isIdle || !isConnected()) return;

    if (restart === 'wanted') {
      restart = 'sent';
      isNegotiating = session.renegotiate({ rtcOfferConstraints: { iceRestart: true } }, finished);
    } else if (held !== session.isOnHold().local) {
      isNegotiating = held ? session.hold({}, finished) : session.unhold({}, finished);
    } else tasks.splice(0).forEach((task) => task(session));
  }

  return {
    advance,
    isNegotiating: () => isNegotiating,
    isRecovering: () => restart !== 'none',

    setHeld(on: boolean) {
      held = on;
      advance();
    },

    run(task: (session: RTCSession) => void) {
      tasks.push(task);
      advance();
    },

    /** A re-INVITE on the new socket finds a new media path, or learns that the far end has hung up meanwhile. */
    socketLost() {
      isNegotiating = false;
      restart = 'wanted';
    },

    sessionReplaced() {
      isNegotiating = false;
      restart = 'none';
    },
  };
}

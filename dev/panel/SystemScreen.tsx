import type { ReactNode } from 'react';
import { useObservable, useSelected } from '../../src/hooks/useObservable';
import { handset, type ShownCall } from '../standIns/handset';
import { pressNotification } from '../standIns/notifications';
import { pressOnCallScreen as press } from '../standIns/systemCalls';

function SystemCallCard({ call: { id, label, state, muted, held } }: { call: ShownCall }) {
  return (
    <section className="card" aria-label="System call">
      <small>Hailwell audio · {state}</small>
      <h2>{label}</h2>
      <div className="row">
        <button className="stop" onClick={() => press({ type: 'end', id })}>
          {state === 'ringing' ? 'Decline' : 'End'}
        </button>
        {state === 'ringing' ? (
          <button className="go" onClick={() => press({ type: 'answer', id })}>
            Accept
          </button>
        ) : (
          <>
            <button onClick={() => press({ type: 'mute', id, on: !muted })}>{muted ? 'Unmute' : 'Mute'}</button>
            <button onClick={() => press({ type: 'hold', id, on: !held })}>{held ? 'Resume' : 'Hold'}</button>
          </>
        )}
      </div>
    </section>
  );
}

export function NotificationList() {
  return useSelected(handset, ({ notifications }) => notifications).map(({ id, kind, title, body }) => (
    <div key={id} className="card row" data-testid="notification">
      <button className="notification" onClick={() => pressNotification({ id, action: 'open' })}>
        <b>{title}</b> {body}
      </button>
      {kind === 'ringing' && <button onClick={() => pressNotification({ id, action: 'decline' })}>Decline</button>}
      {kind === 'ringing' && <button onClick={() => pressNotification({ id, action: 'answer' })}>Accept</button>}
    </div>
  ));
}

/** The pretend lock screen and home screen, which cover the app while it is in the background. */
export function SystemScreen({ children }: { children: ReactNode }) {
  const { screen, calls } = useObservable(handset);
  return (
    <>
      <div className="app" style={{ visibility: screen === 'app' ? undefined : 'hidden' }}>
        {children}
      </div>
      {screen !== 'app' && (
        <div className="system">
          <h1>{screen === 'locked' ? 'Locked' : 'Home screen'}</h1>
          {calls.map((call) => (
            <SystemCallCard key={call.id} call={call} />
          ))}
          <NotificationList />
          <button className="unlock" onClick={() => handset.set({ screen: 'app' })}>
            Open Hailwell
          </button>
        </div>
      )}
    </>
  );
}

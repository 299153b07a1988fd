import { noticesFeed } from '../api/notices';
import { partyLabel } from '../calls/call';
import type { Phone } from '../calls/phone';
import { resultOf } from '../calls/records';
import type { ChosenStatus, Preferences } from '../domain/agent';
import { hearsOf, messageAlert, type Alert, type AlertContent } from '../domain/alert';
import { filterScope, unreadFor, type Conversation } from '../domain/conversation';
import { PAGE_SIZE } from '../domain/limits';
import { createStore, stopAll, type Observable } from '../lib/store';
import type { SessionContext } from '../sync/context';
import { openHighWaterMarks, type HighWaterMarks } from '../sync/highWaterMarks';
import type { LiveData } from '../sync/liveData';
import type { Sources } from '../sync/sources';

type Dependencies = {
  live: LiveData;
  sources: Sources;
  phone: Phone;
  readMarks: HighWaterMarks;
  preferences: Observable<Preferences>;
  chosenStatus: Observable<ChosenStatus>;
};

type Of<Kind, Union = AlertContent> = Extract<Union, { kind: Kind }>;

/** Where a tapped notification leads: a conversation, or the Phone tab. */
export type Destination = { conversationId: string | null };

const CONVERSATION = 'conversation ';

/** Raises each alert once, whether a push or a listener reports it first. */
export function startAlertCentre(context: SessionContext, dependencies: Dependencies) {
  const { remote, local, device, clock } = context;
  const { live, sources, phone, readMarks, preferences, chosenStatus } = dependencies;
  const { notifications, foreground } = device;
  const raised = openHighWaterMarks(local, 'raisedAlerts');
  const threadOnScreen = createStore<string | null>(null);
  const destination = createStore<Destination | null>(null);

  function notify({ conversationId, title, body }: Of<'message' | 'notice'>) {
    if (conversationId && foreground.get() && threadOnScreen.get() === conversationId) return;
    const id = conversationId ? CONVERSATION + conversationId : 'callBacks';
    notifications.show({ id, kind: 'message', title, body });
  }

  function ofMessage(alert: Of<'message'>, silently = false) {
    const { countKey, inboundCount } = alert;
    const isUnread = inboundCount > (readMarks.get().get(countKey) ?? 0);
    const isNew = raised.raise(countKey, inboundCount);
    if (isNew && isUnread && !silently && preferences.get().messageAlerts) notify(alert);
  }

  function ofNotice(alert: Of<'notice', Alert>, silently = false) {
    if (raised.raise(alert.id, 1) && !silently && alert.expiresAt > clock.now()) notify(alert);
  }

  function ofMissedCall(call: Omit<Of<'missedCall'>, 'kind'>) {
    if (!raised.raise(call.callId, 1) || !preferences.get().missedCallAlerts) return;
    notifications.show({
      id: `missed ${call.callId}`,
      kind: 'missedCall',
      title: partyLabel(call),
      body: 'Missed call',
    });
  }

  /** What is already there when the agent opens the app is on their screen, and needs no alert. */
  function skippingBacklog<T>(handle: (rows: T[], silently: boolean) => void) {
    let isFirst = true;
    return ({ rows }: { rows: T[] }) => {
      handle(rows, isFirst && foreground.get());
      isFirst = false;
    };
  }

  function watchInbox(filter: 'mine' | 'unassigned') {
    let listed: Conversation[] = [];
    const handle = (rows: Conversation[], silently: boolean) => {
      const ids = new Set(rows.map(({ id }) => id));
      listed.forEach(({ id }) => ids.has(id) || notifications.dismiss(CONVERSATION + id));
      // Older rows join the list when it is scrolled, or when a newer one leaves.
      const oldest = listed.length >= PAGE_SIZE ? (listed.at(-1)?.lastMessageAt ?? 0) : 0;
      const known = new Set(listed);
      listed = rows;

      const agent = { id: remote.agentId, chosenStatus: chosenStatus.get() };
      for (const row of rows) {
        if (known.has(row)) continue;
        const isWanted = hearsOf(row, agent) && unreadFor(row, agent.id) > 0 && row.lastMessageAt >= oldest;
        ofMessage(messageAlert(row, preferences.get()), silently || !isWanted);
      }
    };
    return live.watch(sources.inbox(filterScope(filter, remote.agentId)), skippingBacklog(handle));
  }

  const notices = noticesFeed(remote)(
    skippingBacklog<Alert>((rows, silently) => rows.forEach((row) => row.kind === 'notice' && ofNotice(row, silently))),
    () => {},
  );

  return {
    threadOnScreen,
    destination,
    ofMessage,
    ofNotice,
    ofMissedCall,
    stop: stopAll(
      watchInbox('mine'),
      watchInbox('unassigned'),
      notices.stop,
      threadOnScreen.listen((id) => id && notifications.dismiss(CONVERSATION + id)),
      phone.onEnded((call) => {
        if (call.direction === 'in' && resultOf(call) === 'missed') ofMissedCall({ ...call, callId: call.id });
        // To the PBX, a declined call is a missed one, and it may push it as such.
        else raised.raise(call.id, 1);
      }),
      notifications.listen(({ id, action }) => {
        if (action !== 'open') return;
        destination.set({ conversationId: id.startsWith(CONVERSATION) ? id.slice(CONVERSATION.length) : null });
      }),
    ),
  };
}
export type AlertCentre = ReturnType<typeof startAlertCentre>;

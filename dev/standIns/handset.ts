import type { AudioRoute } from '../../src/domain/audioRoute';
import { createEmitter, createStore } from '../../src/lib/store';
import type {
  LocalNotification,
  NotificationAction,
  PermissionKind,
  SystemCall,
  SystemCallEvent,
  Tone,
} from '../../src/native/device';

export type ShownCall = SystemCall & { state: 'ringing' | 'connecting' | 'connected'; muted: boolean; held: boolean };

const INITIAL = {
  screen: 'app' as 'app' | 'home' | 'locked',
  accessories: [] as AudioRoute[],
  atEar: false,
  refused: [] as PermissionKind[],
  route: null as AudioRoute | null,
  tone: null as Tone | null,
  calls: [] as ShownCall[],
  notifications: [] as LocalNotification[],
  /** How many times a notification has sounded. */
  chimes: 0,
  /** The last thing that the app handed to the system. */
  opened: '',
};
export type HandsetState = typeof INITIAL;

const state = createStore(INITIAL);
const foreground = createStore(true);

/** The pretend handset behind the stand-ins. The panel and the browser tests both work it through this. */
export const handset = {
  get: state.get,
  listen: state.listen,
  foreground,
  callEvents: createEmitter<SystemCallEvent>(),
  notificationActions: createEmitter<NotificationAction>(),

  set(changes: Partial<HandsetState>) {
    state.set({ ...state.get(), ...changes });
    // On a phone, changing a permission means a trip to Settings and back.
    if (changes.refused) foreground.set(false);
    foreground.set(state.get().screen === 'app');
  },
};

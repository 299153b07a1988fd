import type { Persistence } from 'firebase/auth';
import type { AudioRoute, RoutingEvent } from '../domain/audioRoute';
import type { Listen, Observable, Stop } from '../lib/store';
import type { PushGateway } from './pushGateway';

export type Keychain = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Cached media, in one folder per conversation. */
export type Files = {
  save(folder: string, name: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<string>;
  find(folder: string, name: string): Promise<string | null>;
  read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a temporary file that the recorder or a picker made. */
  discard(uri: string): void;
  removeFolders(folders: string[]): Promise<void>;
  clear(): Promise<void>;
  share(uri: string, mimeType: string, fileName: string): Promise<void>;
};

export type PermissionKind = 'microphone' | 'notifications' | 'callingAccount';
/** `blocked` can be changed only in the system's settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked' | 'notNeeded';

export type Permissions = {
  check(kind: PermissionKind): Promise<PermissionState>;
  ask(kind: PermissionKind): Promise<unknown>;
  openSettings(): Promise<void>;
};

export type Microphone = { stream: MediaStream; close(): void };

export type CallMedia = {
  openMicrophone(): Promise<Microphone>;
  /** Phones play the far end's track by themselves. */
  play?(track: MediaStreamTrack): Stop;
};

export type SystemCall = { id: string; number: string; label: string };
export type SystemEndReason = 'local' | 'remote' | 'missed' | 'answeredElsewhere' | 'failed';

/** What the agent or the system did. The app's own commands do not come back as events. */
export type SystemCallEvent = { id: string } &
  // `pushed` means that a gateway's native code has put the call on the system screen.
  (
    | { type: 'answer' | 'end' | 'refused' | 'pushed' }
    | { type: 'mute' | 'hold'; on: boolean }
    | { type: 'digits'; digits: string }
    | { type: 'dial'; number: string }
  );

export type SystemCalls = {
  listen: Listen<SystemCallEvent>;
  ring(call: SystemCall): void;
  /** Reports a call that began in the app: an outgoing one, or one accepted on our own sheet. */
  start(call: SystemCall): void;
  rename(call: SystemCall): void;
  answer(id: string): void;
  connected(id: string): void;
  setMuted(id: string, on: boolean): void;
  setHeld(id: string, on: boolean): void;
  end(id: string, reason: SystemEndReason): void;
};

export type Tone = 'ringtone' | 'ringback' | 'callWaiting';

export type CallAudio = {
  listen: Listen<RoutingEvent>;
  /** With the id of a system call, the system owns the audio. With null, the app does. */
  start(systemCallId: string | null): Stop;
  select(route: AudioRoute): void;
  playTone(tone: Tone): Stop;
};

export type LocalNotification = {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: 'message' | 'missedCall' | 'ringing';
  title: string;
  body: string;
};
export type NotificationAction = { id: string; action: 'open' | 'answer' | 'decline' };

export type Notifications = {
  /** Also reports the tap that launched the app. */
  listen: Listen<NotificationAction>;
  show(notification: LocalNotification): void;
  dismiss(id: string): void;
  dismissAll(): void;
};

export type KeepAlive = { start(): Promise<void>; stop(): Promise<void> };

/** Everything the app needs from the handset. An entry point hands it in. */
export type Device = {
  model: string | null;
  foreground: Observable<boolean>;
  keychain: Keychain;
  authPersistence: Persistence;
  files: Files;
  permissions: Permissions;
  callMedia: CallMedia;
  systemCalls: SystemCalls;
  callAudio: CallAudio;
  notifications: Notifications;
  openDialler(number: string): Promise<unknown>;
  /** Only where the system lets an app stay awake in the background. */
  keepAlive?: KeepAlive;
  pushGateway?: PushGateway;
};

import { randomUUID } from 'expo-crypto';
import { findContactByNumber } from '../api/contacts';
import { asRefusal } from '../api/errors';
import { takesQueueCalls, type ChosenStatus, type Preferences } from '../domain/agent';
import { memberAt } from '../domain/workspace';
import { bestEffort } from '../lib/async';
import { stopAll, type Observable } from '../lib/store';
import type { PermissionGate } from '../native/permissionGate';
import type { SessionContext } from '../sync/context';
import type { WriteQueue } from '../sync/writeQueue';
import { startAudioRouting } from './audioRouting';
import type { Call } from './call';
import { createDialler } from './dialler';
import { createPhone } from './phone';
import { keepCallRecords } from './records';
import { openLine } from './sip/line';
import { linkSystemScreen } from './systemScreen';
import { playCallTones } from './tones';

type Dependencies = {
  writes: WriteQueue;
  permissions: PermissionGate;
  preferences: Observable<Preferences>;
  chosenStatus: Observable<ChosenStatus>;
  /** Hears of each change before the ringtone and the system call screen do. */
  onCalls(calls: Call[]): void;
};

async function identify({ team, local, remote }: SessionContext, number: string) {
  const colleague = memberAt(team.get(), number);
  if (colleague) return { name: colleague.displayName, contactId: null };
  const contact = number && ((await local.contacts.withNumber(number)) ?? (await findContactByNumber(remote, number)));
  return contact ? { name: contact.name, contactId: contact.id } : undefined;
}

/** Registers the agent's line, and connects the call state to everything that observes it. */
export function startCalls(context: SessionContext, dependencies: Dependencies) {
  const { remote, local, device, network, workspace } = context;
  const { writes, permissions, preferences, chosenStatus, onCalls } = dependencies;

  const phone = createPhone({
    place: (number, microphone) => line.place(number, microphone),
    openMicrophone: device.callMedia.openMicrophone,
    identify: (number) => identify(context, number),
    takesQueueCalls: () => takesQueueCalls(chosenStatus.get()),
  });
  const stopRecording = keepCallRecords(context, phone, (record) => writes.add({ kind: 'callRecord', record }));
  const knownInstance = local.documents.get<string>('sipInstance');
  const instanceId = knownInstance ?? randomUUID();
  if (!knownInstance) local.documents.set('sipInstance', instanceId);

  const line = openLine({
    fetchCredentials: () =>
      remote.call('sipCredentials', null).catch((error) => Promise.reject(asRefusal(error) ?? error)),
    instanceId,
    country: () => workspace.get().defaultCountry,
    play: device.callMedia.play,
  });
  const dialler = createDialler(context, phone, line.state, permissions);
  const stopReporting = phone.calls.listen(onCalls);
  const system = linkSystemScreen(phone, device, (number) => bestEffort(dialler.dial(number)));
  const routing = startAudioRouting(phone.calls, system.owned, device.callAudio, () => preferences.get().audioOutput);

  return {
    phone,
    line,
    dialler,
    routing,
    stop: stopAll(
      phone.hangUpAll,
      line.onInvite(({ offer, leg }) => phone.receiveInvite(offer, leg)),
      // A call in progress has kept the socket awake.
      network.onRenewed((cause) => (cause === 'newNetwork' || phone.calls.get().length === 0) && line.reopen()),
      playCallTones(phone.calls, system.owned, device),
      routing.stop,
      system.stop,
      stopReporting,
      stopRecording,
      line.stop,
    ),
  };
}
export type Calls = ReturnType<typeof startCalls>;

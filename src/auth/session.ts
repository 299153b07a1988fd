import type { QueryClient } from '@tanstack/react-query';
import { startAlertCentre } from '../alerts/alertCentre';
import { startBackgroundDelivery } from '../alerts/backgroundDelivery';
import { findAgent, ownAgentFeed } from '../api/agents';
import type { Backend, Remote } from '../api/backend';
import type { Feed } from '../api/feed';
import { teamFeed, workspaceFeed } from '../api/workspaces';
import { isEngaged } from '../calls/call';
import { startCalls } from '../calls/startCalls';
import type { Agent } from '../domain/agent';
import { teamSchema, type Workspace } from '../domain/workspace';
import { bestEffort } from '../lib/async';
import { createStore, stopAll } from '../lib/store';
import { createSoundOwner } from '../media/soundOwner';
import type { Device } from '../native/device';
import type { PermissionGate } from '../native/permissionGate';
import { workTable } from '../storage/jsonTables';
import { openLocal } from '../storage/local';
import type { SessionContext } from '../sync/context';
import { followDocument } from '../sync/followDocument';
import { openHighWaterMarks } from '../sync/highWaterMarks';
import { createLiveData } from '../sync/liveData';
import { createMediaCache } from '../sync/mediaCache';
import type { Network } from '../sync/network';
import { startOfflineCopy } from '../sync/offlineCopy';
import { followPreferences } from '../sync/preferences';
import { startPresence } from '../sync/presence';
import { openReplies } from '../sync/replies';
import { openServerClock } from '../sync/serverClock';
import { createSources } from '../sync/sources';
import { createUploader } from '../sync/uploader';
import { performWrite } from '../sync/write';
import { openWriteQueue } from '../sync/writeQueue';

export type Identity = { agent: Agent; workspace: Workspace };

/** What outlives any one agent's session. */
export type Foundation = {
  backend: Backend;
  device: Device;
  network: Network;
  permissions: PermissionGate;
  queries: QueryClient;
};

/** The agent without the fields that change on every heartbeat. */
function profileFeed(remote: Remote, initial: Agent, onRemoved: () => void): Feed<Agent> {
  const { status, chosenStatus, statusUpdatedAt } = initial;
  return (emit, fail) =>
    ownAgentFeed(remote)((agent) => {
      // The SDK briefly reports the document as missing when a heartbeat is acknowledged before its first snapshot.
      if (!agent) return;
      if (agent.active) emit({ ...agent, status, chosenStatus, statusUpdatedAt });
      else onRemoved();
    }, fail);
}

/** Starts everything that works for a signed-in agent. It waits only for the phone's own storage. */
export async function startSession(foundation: Foundation, identity: Identity, onRemoved: () => void) {
  const { backend, device, network, permissions, queries } = foundation;
  const agentId = identity.agent.id;
  const remote: Remote = { db: backend.db, call: backend.call, agentId, workspaceId: identity.workspace.id };
  const local = await openLocal(agentId);
  // A removal cuts every listener off, which can come before the agent's own document has said why.
  const checkForRemoval = () => bestEffort(findAgent(remote.db, agentId).then((found) => found?.active || onRemoved()));
  const agent = followDocument(local, 'agent', profileFeed(remote, identity.agent, onRemoved), identity.agent);
  const workspace = followDocument(local, 'workspace', workspaceFeed(remote), identity.workspace);
  const team = followDocument(local, 'team', teamFeed(remote), teamSchema.parse({}), checkForRemoval);
  const context: SessionContext = {
    remote,
    local,
    device,
    network,
    clock: openServerClock(local),
    agent,
    workspace,
    team,
  };

  const onCall = createStore(false);
  const hasCalls = createStore(false);
  const media = createMediaCache(context);
  const [writes, replies] = await Promise.all([
    openWriteQueue(workTable(local.db, 'writes'), network, async (write) => {
      // With a lapsed sign-in the server would refuse it for good. It has to wait for the next one instead.
      await backend.auth.authStateReady();
      if (backend.auth.currentUser?.uid !== agentId) throw new Error('Not signed in');
      await performWrite(context, write);
    }),
    openReplies({
      table: workTable(local.db, 'unsent_replies'),
      online: network.online,
      keepMedia: (reply, bytes) => media.keep({ ...reply, ...reply.content }, bytes),
      upload: createUploader(context, media),
    }),
  ]);
  const presence = startPresence(context, onCall);
  const readMarks = openHighWaterMarks(local, 'readMarks');
  const preferences = followPreferences(context, writes);
  const chosenStatus = presence.chosen;

  const sound = createSoundOwner(hasCalls);
  const calls = startCalls(context, {
    writes,
    permissions,
    preferences,
    chosenStatus,
    onCalls(all) {
      hasCalls.set(all.length > 0);
      onCall.set(all.some(isEngaged));
    },
  });

  const copy = startOfflineCopy(context);
  const live = createLiveData(queries, network.online);
  const sources = createSources(context, copy);
  const { phone } = calls;
  const alerts = startAlertCentre(context, { live, sources, phone, readMarks, preferences, chosenStatus });
  const backgroundDelivery = startBackgroundDelivery(context, hasCalls);
  writes.replay();
  // The first screen is then drawn once, with its rows. Drawing it empty first would hold up the query.
  await live.copiesLoaded();

  const parts = { calls, alerts, backgroundDelivery, live, preferences, presence, writes };
  return {
    ...context,
    ...parts,
    sources,
    replies,
    media,
    sound,
    readMarks,
    stop: stopAll(
      copy.onThread(replies.confirm),
      // The system pauses a recorder in the background, and its length would come out wrong.
      device.foreground.listen((isForeground) => isForeground || sound.interrupt()),
      ...[...Object.values(parts), copy, team, workspace, agent].map(({ stop }) => stop),
    ),
  };
}
export type Session = Awaited<ReturnType<typeof startSession>>;

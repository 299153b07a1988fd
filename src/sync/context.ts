import type { Remote } from '../api/backend';
import type { Agent } from '../domain/agent';
import type { Team, Workspace } from '../domain/workspace';
import type { Observable } from '../lib/store';
import type { Device } from '../native/device';
import type { Local } from '../storage/local';
import type { Network } from './network';
import type { ServerClock } from './serverClock';

/** What every part of a signed-in agent's session builds on. */
export type SessionContext = {
  remote: Remote;
  local: Local;
  device: Device;
  network: Network;
  clock: ServerClock;
  agent: Observable<Agent>;
  workspace: Observable<Workspace>;
  team: Observable<Team>;
};

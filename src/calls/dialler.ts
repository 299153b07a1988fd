import { SECOND } from '../domain/limits';
import { planDial } from '../domain/phoneNumber';
import { Refusal } from '../domain/refusal';
import { activeMembers } from '../domain/workspace';
import { when, type Observable } from '../lib/store';
import type { PermissionGate } from '../native/permissionGate';
import type { SessionContext } from '../sync/context';
import type { Phone } from './phone';
import type { LineState } from './sip/line';

export const LINE_PROBLEMS: Record<Exclude<LineState, 'ready'>, string> = {
  connecting: 'Connecting to the phone system',
  unreachable: 'The phone system cannot be reached',
  refused: 'The phone system refused your sign-in',
  notSetUp: 'No phone system is set up for you',
};

/** Turns what the agent typed or tapped into a call, or into the reason why there cannot be one. */
export function createDialler(
  { workspace, team, network, device }: SessionContext,
  phone: Phone,
  line: Observable<LineState>,
  permissions: PermissionGate,
) {
  function plan(input: string) {
    const extensions = activeMembers(team.get()).map(({ extension }) => extension);
    return planDial(input, workspace.get().defaultCountry, extensions);
  }

  return {
    async dial(input: string, consultsFor?: string): Promise<void> {
      const { number, emergency } = plan(input);
      // The mobile network knows where the agent is, and needs no data connection.
      if (emergency) return void (await device.openDialler(number));
      if (!network.online.get()) throw new Refusal('Calls need a connection');
      if (!(await permissions.obtain('microphone'))) throw new Refusal('Calls need the microphone');

      await when(line, (state) => state !== 'connecting', 8 * SECOND);
      const state = line.get();
      if (state !== 'ready') throw new Refusal(LINE_PROBLEMS[state]);
      await phone.dial(number, consultsFor);
    },

    async transfer(callId: string, input: string): Promise<void> {
      const { number, emergency } = plan(input);
      if (emergency) throw new Refusal('A call cannot be transferred to an emergency number');
      await phone.transferBlind(callId, number);
    },
  };
}

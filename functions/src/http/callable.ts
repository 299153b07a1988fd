import { HttpsError, onCall } from 'firebase-functions/https';
import { agentSchema, type Agent } from '../../../src/domain/agent';
import {
  callableInputs,
  type CallableInput,
  type CallableName,
  type CallableOutputs,
} from '../../../src/domain/callables';
import { describeIssue } from '../../../src/domain/fields';
import { Forbidden, Refusal } from '../../../src/domain/refusal';
import { agents, parse } from '../database';

/** A function that only an active agent may call. The role comes from the Agent: a token outlives a removal. */
export function agentCallable<Name extends CallableName>(
  name: Name,
  run: (agent: Agent, input: CallableInput<Name>) => Promise<CallableOutputs[Name]>,
) {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first');
    const caller = await agents().doc(auth.uid).get();
    if (!caller.get('active')) throw new HttpsError('permission-denied', 'You are not a member of a workspace');

    const input = callableInputs[name].safeParse(data);
    if (!input.success) throw new HttpsError('invalid-argument', describeIssue(input.error));
    try {
      return await run(parse(agentSchema, caller), input.data as CallableInput<Name>);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const code = error instanceof Forbidden ? 'permission-denied' : 'failed-precondition';
      throw new HttpsError(code, error.message, { message: error.message, contactId: error.contactId });
    }
  });
}

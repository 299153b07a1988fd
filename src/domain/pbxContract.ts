import { z } from 'zod';
import { EXTENSION } from './phoneNumber';

export const QUEUE_HEADER = 'X-Hailwell-Queue';
export const CALL_ID_HEADER = 'X-Hailwell-Call';

const callId = z.string().trim().min(1).max(256).describe(`The same id as in the ${CALL_ID_HEADER} header.`);
const extension = z.string().regex(EXTENSION);

const callRinging = z.object({
  type: z.literal('call.ringing'),
  data: z.object({
    callId,
    from: z.string().max(256).describe('The calling number. Anything that is not a number counts as withheld.'),
    extension: extension.nullish().describe('The extension that was dialled. Leave it out for a queue call.'),
  }),
});
export type CallRinging = z.infer<typeof callRinging>['data'];

const callEnded = z.object({
  type: z.literal('call.ended'),
  data: z.object({
    callId,
    answeredBy: extension.nullish().describe('Leave it out when nobody answered.'),
    durationSec: z.int().nonnegative().nullish().describe('With it, an answered call is recorded if no phone has.'),
  }),
});
export type CallEnded = z.infer<typeof callEnded>['data'];

export const pbxEventSchema = z.discriminatedUnion('type', [callRinging, callEnded]);

export const pbxAnswerSchema = z.object({ extensions: z.array(extension).describe('The extensions to ring.') });

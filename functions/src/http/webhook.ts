import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import type { z } from 'zod';
import { describeIssue } from '../../../src/domain/fields';
import { MAX_WEBHOOK_BYTES } from '../../../src/domain/limits';
import { Refusal } from '../../../src/domain/refusal';
import { workspaceCode } from '../../../src/domain/workspace';

type Webhook<Event> = {
  options?: HttpsOptions;
  schema: z.ZodType<Event>;
  isAuthentic(workspaceId: string, request: Request): Promise<boolean>;
  /** Throws a Refusal when the event is about something that does not exist. */
  handle(workspaceId: string, event: Event): Promise<object>;
};

async function answer<Event>(request: Request, hook: Webhook<Event>): Promise<[status: number, body: object]> {
  if (request.method !== 'POST') return [405, { error: 'Use POST' }];
  if (request.rawBody?.length > MAX_WEBHOOK_BYTES) return [413, { error: 'The body is over 25 MB' }];

  // An unknown workspace gets the same answer as a wrong secret.
  const workspaceId = workspaceCode.safeParse(request.path.split('/').findLast(Boolean)).data;
  if (!workspaceId || !(await hook.isAuthentic(workspaceId, request))) return [401, { error: 'Not authenticated' }];

  const event = hook.schema.safeParse(request.body);
  if (!event.success) return [400, { error: describeIssue(event.error) }];
  try {
    return [200, await hook.handle(workspaceId, event.data)];
  } catch (error) {
    if (error instanceof Refusal) return [404, { error: error.message }];
    throw error;
  }
}

/** An endpoint at `/<name>/<workspaceId>` for a company's own systems. */
export function webhook<Event>(hook: Webhook<Event>) {
  return onRequest({ invoker: 'public', ...hook.options }, async (request, response) => {
    const [status, body] = await answer(request, hook);
    response.status(status).json(body);
  });
}

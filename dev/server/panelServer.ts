import express, { type Response, type Router } from 'express';
import { once } from 'node:events';
import { notifications, parse } from '../../functions/src/database';
import { pushTokenRef } from '../../functions/src/workspace';
import { alertSchema } from '../../src/domain/alert';
import { HOST, PORTS } from '../addresses';

const APP_ORIGIN = new RegExp(`^http://(localhost|127\\.0\\.0\\.1):${PORTS.app}$`);

/** Turns a response into a stream of server-sent events, and returns the function that sends one. */
export function eventStream(response: Response) {
  response.writeHead(200, { 'content-type': 'text/event-stream' }).write('retry: 300\n\n');
  return (data: unknown) => void response.write(`data: ${JSON.stringify(data)}\n\n`);
}

/** The server half of the local push gateway: it hands each outbox entry to the phone that holds its recipient's token. */
function pushRelay(): Router {
  const phones = new Map<string, (payload: unknown) => void>();
  notifications().onSnapshot(async (outbox) => {
    for (const { type, doc } of outbox.docChanges()) {
      if (type !== 'added') continue;
      const alert = parse(alertSchema, doc);
      phones.get((await pushTokenRef(alert.recipientId).get()).get('token'))?.(alert);
    }
  });
  return express.Router().get('/push/:token', ({ params: { token } }, response) => {
    const send = eventStream(response);
    phones.set(token, send);
    response.on('close', () => phones.get(token) === send && phones.delete(token));
  });
}

export function startPanelServer(...routes: Router[]) {
  const app = express().use((request, response, next) => {
    // Another site open in the same browser must not be able to drive this.
    const { origin } = request.headers;
    if (origin && !APP_ORIGIN.test(origin)) return void response.sendStatus(403);
    response.set({ 'access-control-allow-origin': origin, 'access-control-allow-headers': 'content-type' });
    next();
  });
  return once(app.use(pushRelay(), ...routes).listen(PORTS.panel, HOST), 'listening');
}

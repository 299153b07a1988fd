import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { HOST } from '../../dev/addresses';

/** The company's platform, as far as receiving replies goes. Set `answer` to make it misbehave. */
export async function startPlatform(secret: string) {
  const platform = {
    secret,
    url: '',
    /** Every post, and those that were accepted. */
    attempts: [],
    replies: [],
    answer: (_reply): number | 'hang' | Promise<number> => 204,
    texts: () => platform.replies.map(({ text }) => text),
    close: () => server.close().closeAllConnections(),
  };

  const server = createServer(async (request, response) => {
    let event;
    try {
      event = new Webhook(platform.secret).verify(await buffer(request), request.headers);
    } catch {
      return response.writeHead(401).end();
    }
    const reply = { ...event.data, type: event.type, webhookId: request.headers['webhook-id'] };
    platform.attempts.push(reply);
    const status = await platform.answer(reply);
    if (status === 'hang') return;
    if (status < 300 && event.type === 'message.send') platform.replies.push(reply);
    response.writeHead(status, status === 503 ? { 'retry-after': '60' } : {}).end();
  });
  await once(server.listen(0, HOST), 'listening');
  platform.url = `http://${HOST}:${server.address().port}/replies`;
  return platform;
}

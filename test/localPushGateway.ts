import type { PushGateway } from '../src/native/pushGateway';
import { createEmitter } from '../src/lib/store';

/** A PushGateway for development and tests. It hears the outbox through the relay in dev/server. */
export function createLocalPushGateway(relayUrl: string, token: string): PushGateway {
  const payloads = createEmitter<unknown>();
  let relay: EventSource | undefined;

  return {
    onMessage: payloads.listen,
    unregister: async () => relay?.close(),

    register: () =>
      new Promise((resolve, reject) => {
        relay?.close();
        relay = new EventSource(`${relayUrl}/push/${token}`);
        relay.onopen = () => resolve(token);
        relay.onerror = () => reject(new Error('The push relay cannot be reached'));
        relay.onmessage = ({ data }) => payloads.emit(JSON.parse(data));
      }),
  };
}

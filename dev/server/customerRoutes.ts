import express, { type Router } from 'express';
import { isSigned } from '../../functions/src/channels/signature';
import { messageSendSchema, type InboundMessage, type MessageSend } from '../../src/domain/channelContract';
import { SECOND } from '../../src/domain/limits';
import { createStore } from '../../src/lib/store';
import type { CustomerPhone } from '../customer/phone';
import { postChannelEvent, writtenNow } from '../customer/platform';
import demo from '../demo.json';
import { eventStream } from './panelServer';

export type CustomerLine = Pick<InboundMessage, 'channel' | 'text' | 'media'> & {
  workspaceId: string;
  address: string;
  isReply: boolean;
};
export type CustomerView = { lines: CustomerLine[]; phone: string | null; picksUp: boolean };

const PHONE_STATES: Record<string, string> = {
  CALL_INCOMING: 'ringing',
  CALL_LOCAL_SDP: 'calling',
  CALL_ESTABLISHED: 'talking',
  CALL_CLOSED: 'idle',
};

/** Plays the company's platform and its customer, for the panel. */
export function customerRoutes(phone: CustomerPhone | undefined): Router {
  const view = createStore<CustomerView>({ lines: [], phone: phone ? 'idle' : null, picksUp: true });
  const update = (changes: Partial<CustomerView>) => view.set({ ...view.get(), ...changes });
  const addLine = (line: CustomerLine) => update({ lines: [...view.get().lines, line].slice(-50) });
  const workspaceNamed = (id: string) => demo.workspaces.find((workspace) => workspace.id === id);

  phone?.onEvent(({ type }) => {
    const state = PHONE_STATES[type];
    if (state && (state !== 'calling' || view.get().phone === 'idle')) update({ phone: state });
    if (state === 'ringing')
      setTimeout(() => view.get().picksUp && view.get().phone === 'ringing' && phone.answer(), 2 * SECOND);
  });

  async function receive(workspace: (typeof demo.workspaces)[number], reply: MessageSend['data']) {
    const { conversationId, messageId, channel, to, template, media } = reply;
    const text = template ? `Template ${template.name}: ${template.parameters.join(', ')}` : reply.text;
    addLine({ workspaceId: workspace.id, channel, address: to.address, text, media, isReply: true });
    await postChannelEvent(workspace, 'message.status', { conversationId, messageId, status: 'delivered' });
  }

  return express
    .Router()
    .post('/platform/:id', express.raw({ type: '*/*', limit: '25mb' }), ({ params, headers, body }, response) => {
      const workspace = workspaceNamed(params.id);
      if (!workspace || !isSigned([workspace.channelSecret], headers, body)) return response.sendStatus(401);
      const reply = messageSendSchema.safeParse(JSON.parse(body)).data?.data;
      if (reply) receive(workspace, reply).catch(() => {});
      response.sendStatus(204);
    })
    .use(express.json({ limit: '40mb' }))
    .get('/customer', (_, response) => {
      const send = eventStream(response);
      send(view.get());
      response.on('close', view.listen(send));
    })
    .post('/customer/write', async ({ body: { workspaceId, ...message } }, response) => {
      const workspace = workspaceNamed(workspaceId);
      if (!workspace) return response.sendStatus(404);
      const answer = await postChannelEvent(workspace, 'message.received', writtenNow(message));
      if (answer.ok) addLine({ ...message, workspaceId, address: message.from.address, isReply: false });
      response.status(answer.status).send(await answer.text());
    })
    .post('/customer/phone', async ({ body: { action, workspaceId, from, to, picksUp } }, response) => {
      if (action === 'call') await phone?.call(workspaceId, String(from).replace(/[^\d+]/g, '') || 'anonymous', to);
      if (action === 'answer') await phone?.answer();
      if (action === 'hangUp') await phone?.hangUp();
      if (action === 'picksUp') update({ picksUp });
      response.sendStatus(204);
    });
}

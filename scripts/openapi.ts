import { z } from 'zod';
import { channelEventSchema, messageSendSchema } from '../src/domain/channelContract';
import { pbxAnswerSchema, pbxEventSchema } from '../src/domain/pbxContract';
import { FUNCTIONS_REGION } from '../src/domain/workspace';

const json = (schema: z.ZodType) => ({
  content: { 'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) } },
});
const parameter = (place: string) => (name: string) => ({
  name,
  in: place,
  required: true,
  schema: { type: 'string' },
});

const WORKSPACE = parameter('path')('workspaceId');
const SIGNATURE = ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map(parameter('header'));
const REFUSALS = {
  400: { description: 'A bad body. `error` names the field.' },
  401: { description: 'A bad signature or token, or an unknown workspace.' },
  404: { description: 'The event is about a reply or a call that does not exist.' },
  413: { description: 'The body is over 25 MB.' },
};

export function describeWebhooks() {
  return {
    openapi: '3.1.0',
    info: { title: 'Hailwell webhooks', version: '1' },
    servers: [
      {
        url: `https://${FUNCTIONS_REGION}-{project}.cloudfunctions.net`,
        variables: { project: { default: 'your-project' } },
      },
    ],
    components: { securitySchemes: { pbxToken: { type: 'http', scheme: 'bearer' } } },
    paths: {
      '/channelWebhook/{workspaceId}': {
        post: {
          summary: "A customer's message, or a receipt for a reply",
          parameters: [WORKSPACE, ...SIGNATURE],
          requestBody: json(channelEventSchema),
          responses: { 200: { description: 'Stored.' }, ...REFUSALS },
        },
      },
      '/pbxWebhook/{workspaceId}': {
        post: {
          summary: 'A call starts or stops ringing',
          security: [{ pbxToken: [] }],
          parameters: [WORKSPACE],
          requestBody: json(pbxEventSchema),
          responses: { 200: { description: 'Stored.', ...json(pbxAnswerSchema) }, ...REFUSALS },
        },
      },
    },
    webhooks: {
      'message.send': {
        post: {
          summary: "An agent's reply, posted to the delivery URL",
          parameters: SIGNATURE,
          requestBody: json(messageSendSchema),
          responses: { '2XX': { description: 'Accepted.' } },
        },
      },
    },
  };
}

if (require.main === module) console.log(JSON.stringify(describeWebhooks(), null, 2));

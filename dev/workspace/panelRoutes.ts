import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseInput } from '../../server/src/core/http/parseInput';
import type { Services } from '../../server/src/core/services';
import { receiveMail } from '../../server/src/features/tickets/mail/receiveMail';
import type { Credentials } from './accounts';
import { composeMail } from './composeMail';
import type { MailSink } from './mailSink';

export interface PanelOptions {
  services: Services;
  accounts: Credentials[];
  mailSink: MailSink;
  /** Without it, `POST /dev/fleet` answers 501. */
  setFleetReachable?(reachable: boolean): void;
}

const incomingMailSchema = z.object({
  from: z.string(),
  subject: z.string(),
  text: z.string(),
  /** The id of a message in the sink. */
  inReplyToId: z.string().optional(),
});

/** The routes that the preview's panel calls, relative to `/dev`. */
export async function createPanelRoutes({
  services,
  accounts,
  mailSink,
  setFleetReachable,
}: PanelOptions): Promise<FastifyInstance> {
  const routes = fastify();

  routes.get('/workspace', async () => {
    const customers = await services.database
      .selectFrom('customers')
      .select('contacts')
      .orderBy('id')
      .execute();
    const contacts = customers.flatMap((customer) => customer.contacts);
    return { accounts, contactEmails: contacts.flatMap(({ email }) => email ?? []) };
  });

  routes.get('/mail', async () => mailSink.messages.map(({ raw, parsed, ...summary }) => summary));

  routes.post('/mail/incoming', async (request, reply) => {
    const { inReplyToId, ...mail } = parseInput(incomingMailSchema, request.body);
    const inReplyTo = mailSink.messages.find(({ id }) => id === inReplyToId)?.parsed.messageId;
    await receiveMail(services, await composeMail({ ...mail, inReplyTo }));
    return reply.code(204).send();
  });

  routes.post('/fleet', async (request, reply) => {
    const { reachable } = parseInput(z.object({ reachable: z.boolean() }), request.body);
    setFleetReachable?.(reachable);
    return reply.code(setFleetReachable ? 204 : 501).send();
  });

  await routes.ready();
  return routes;
}

import { z } from 'zod';
import { FleetError } from '../../FleetError';

const controlMessageSchema = z.looseObject({ action: z.string() });
export type ControlMessage = z.infer<typeof controlMessageSchema>;

const eventSchema = z.object({
  action: z.string(),
  nodeid: z.string().optional().catch(undefined),
  node: z.object({ _id: z.string() }).optional().catch(undefined),
  conn: z.number().optional().catch(undefined),
});
export type ControlEvent = z.infer<typeof eventSchema>;

/** Returns undefined for text that is not JSON, which the caller's schema then rejects. */
export function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

export function parseControlMessage(data: unknown): ControlMessage | undefined {
  return controlMessageSchema.safeParse(parseJson(data)).data;
}

export function parseEvent(message: ControlMessage): ControlEvent | undefined {
  return message.action === 'event' ? eventSchema.safeParse(message.event).data : undefined;
}

/** MeshCentral refuses a request by replying with a `result` text in place of the requested fields. */
export function parseReply<Schema extends z.ZodType>(
  schema: Schema,
  reply: ControlMessage,
): z.output<Schema> {
  const parsed = schema.safeParse(reply);
  if (parsed.success) return parsed.data;
  if (typeof reply.result === 'string') throw createRefusalError(reply);
  throw new FleetError('malformedResponse', `MeshCentral's "${reply.action}" reply has an unexpected shape`);
}

export function createRefusalError(reply: ControlMessage): FleetError {
  return new FleetError('refused', `MeshCentral refused "${reply.action}": ${String(reply.result)}`);
}

export function isAgentConnected(connectivity: number | undefined): boolean {
  return ((connectivity ?? 0) & 1) !== 0;
}

export function isDisconnectEvent(event: ControlEvent | undefined, deviceId: unknown): boolean {
  return event?.action === 'nodeconnect' && event.nodeid === deviceId && !isAgentConnected(event.conn);
}

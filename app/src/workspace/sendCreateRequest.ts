import { ApiError, type EndpointInput, type EndpointName, type EndpointResponse } from '@handrail/contract';
import { hashKey } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import type { Ports } from '../ports/Ports';
import { ignoreStoreFailure } from './store/monitorWrites';
import { getDraftStoreKeys } from './store/references';
import type { Workspace } from './Workspace';

/** Longer than a reboot takes. A repeat after this long is deliberate. */
const attemptLifetimeMs = millisecondsInHour;

export interface CreateOptions {
  /** The draft that the input comes from. The idempotency key is stored with it, and lasts as long. */
  draftKey?: string;
  /** What the person chose, when the same choice can yield different inputs. Defaults to the input. */
  intent?: object;
}

export interface CreateResult<Name extends EndpointName> {
  response: EndpointResponse<Name>;
  /** The idempotency key had been sent before, so `response` may be the result of that request. */
  isRepeat: boolean;
}

/** Requests with one idempotency key, any one of which the server may have carried out. */
interface Attempt {
  intentHash: string;
  idempotencyKey: string;
  /** The distinct inputs, as JSON, newest first. */
  inputs: string[];
  /** Milliseconds since the epoch on the phone's clock. */
  sentAt: number;
}

/**
 * Calls an endpoint that creates something. The idempotency key is stored first, and any request with the same
 * intent reuses it until one is answered, also from another screen or after a relaunch.
 */
export async function sendCreateRequest<Name extends EndpointName>(
  {
    store,
    callEndpoint,
    clock,
    cryptography,
  }: Pick<Workspace & Ports, 'store' | 'callEndpoint' | 'clock' | 'cryptography'>,
  name: Name,
  input: EndpointInput<Name>,
  { draftKey, intent = input }: CreateOptions,
): Promise<CreateResult<Name>> {
  const intentHash = hashKey([name, intent]);
  const storeKey = draftKey ? getDraftStoreKeys(draftKey).attemptKey : `attempt:${intentHash}`;
  const saveAttempt = (attempt: Attempt | null): Promise<void> =>
    store.saveLocalValue(storeKey, attempt).catch(ignoreStoreFailure);

  const sentAt = clock.getWallTime();
  const stored = (await store.getLocalValue(storeKey).catch(ignoreStoreFailure)) as
    Attempt | null | undefined;
  const isRepeat =
    stored?.intentHash === intentHash &&
    (Boolean(draftKey) || Math.abs(sentAt - stored.sentAt) < attemptLifetimeMs);
  const idempotencyKey = isRepeat ? stored.idempotencyKey : await cryptography.generateRandomHex(16);
  const inputJson = JSON.stringify(input);
  const earlierInputs = isRepeat ? stored.inputs.filter((json) => json !== inputJson) : [];
  await saveAttempt({ intentHash, idempotencyKey, inputs: [inputJson, ...earlierInputs], sentAt });

  /** The server returns the result of a used key only for the input that it acted on. */
  async function sendInput(
    json: string,
    [nextJson, ...otherInputs]: string[],
  ): Promise<EndpointResponse<Name>> {
    try {
      return await callEndpoint(name, JSON.parse(json), { idempotencyKey });
    } catch (error) {
      const isOtherInput = error instanceof ApiError && error.code === 'idempotencyKeyReused';
      if (isOtherInput && nextJson) return sendInput(nextJson, otherInputs);
      throw error;
    }
  }

  try {
    const response = await sendInput(inputJson, earlierInputs);
    // A draft's attempt is deleted after its text, so that a kill never leaves the text without the key.
    if (!draftKey) void saveAttempt(null);
    return { response, isRepeat };
  } catch (error) {
    // The refusal of a repeat says nothing about the requests before it.
    if (!isRepeat && error instanceof ApiError && error.status < 500) void saveAttempt(null);
    throw error;
  }
}

import {
  actionKeys,
  buildRequest,
  endpoints,
  type EndpointName,
  type HttpRequest,
  type HttpResponse,
} from '@handrail/contract';
import type { TestAccount } from '../../support/testAccount';
import type { Workspace } from '../../support/workspace';
import { buildInput } from './buildInput';
import type { Records } from './insertRecords';

/** Bypasses the typed client, which hides the status and drops unknown fields. */
export async function sendRequest({ url, ...request }: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, { ...request, redirect: 'manual' });
  return { status: response.status, body: await response.text() };
}

export function selectToken(name: EndpointName, tokens: { accessToken?: string; pollToken?: string }) {
  const { permission } = endpoints[name];
  if (permission === 'public') return undefined;
  return permission === 'pollToken' ? tokens.pollToken : tokens.accessToken;
}

export async function buildAccountRequest(
  { apiUrl }: Workspace,
  account: TestAccount,
  name: EndpointName,
  input: object,
) {
  return buildRequest(name, input, { baseUrl: apiUrl, token: selectToken(name, await account.getTokens()) });
}

/** Sends `buildInput`'s result as the owner of `records`. */
export async function callEndpoint(
  workspace: Workspace,
  name: EndpointName,
  records: Records,
  valuesByPath?: Record<string, unknown>,
) {
  const input = buildInput(name, records, valuesByPath);
  return sendRequest(await buildAccountRequest(workspace, records.owner, name, input));
}

/** A conflict counts as accepted, because it is detected only after authorization and validation. */
export function classifyResponse({ status, body }: HttpResponse) {
  if (status < 400 || status === 409) return 'accepted';
  return status === 403 ? 'forbidden' : `${status} ${body}`;
}

/** Requests every action on the device of `records`, and classifies each response. */
export async function requestEveryAction(workspace: Workspace, records: Records) {
  const parameters = {
    scriptId: records.ids.script,
    scriptVersion: 1,
    shell: 'powershell',
    command: 'hostname',
    pid: 7312,
    processName: 'SearchIndexer',
    serviceName: 'Spooler',
  };
  const outcomesByActionKey: Record<string, string> = {};
  for (const actionKey of actionKeys) {
    const response = await callEndpoint(workspace, 'runAction', records, { actionKey, parameters });
    outcomesByActionKey[actionKey] = classifyResponse(response);
  }
  return outcomesByActionKey;
}

import { endpoints, hasRequestBody, problemSchema, type HttpResponse } from '@handrail/contract';
import { buildInput } from '../../access/support/buildInput';
import type { InputField } from '../../access/support/inputFields';
import type { Records } from '../../access/support/insertRecords';
import { buildAccountRequest, sendRequest } from '../../access/support/requests';
import type { Workspace } from '../../support/workspace';

export function locateField({ name, path }: InputField) {
  if (endpoints[name].path.split('/').includes(`:${path}`)) return 'path';
  return hasRequestBody(endpoints[name]) ? 'body' : 'query';
}

/** Sends a valid request, except that `field` holds `rawText`: JSON in a body, and encoded text in a URL. */
export async function sendRawValue(
  workspace: Workspace,
  records: Records,
  field: InputField,
  rawText: string,
) {
  const input = buildInput(field.name, records, { [field.path]: 'PLACEHOLDER' });
  const request = await buildAccountRequest(workspace, records.owner, field.name, input);
  return sendRequest({
    ...request,
    url: request.url.replace('PLACEHOLDER', () => rawText),
    body: request.body?.replace('"PLACEHOLDER"', () => rawText),
  });
}

/** The fields that a refusal names. Throws unless the refusal is a problem document. */
export function listNamedFields({ status, body }: HttpResponse) {
  return status < 400 ? [] : problemSchema.parse(JSON.parse(body)).errors.map(({ field }) => field);
}

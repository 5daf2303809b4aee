import {
  buildRequest,
  endpointNames,
  parseResponse,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  type RequestOptions,
} from '@handrail/contract';

export type ApiClient = {
  [Name in EndpointName]: (
    input: EndpointInput<Name>,
    overrides?: Partial<RequestOptions>,
  ) => Promise<EndpointResponse<Name>>;
};

/** A typed HTTP client for tests and tools. `getOptions` is called for every request. */
export function createApiClient(getOptions: () => RequestOptions | Promise<RequestOptions>): ApiClient {
  const entries = endpointNames.map((name) => [
    name,
    async (input: EndpointInput<EndpointName> = {}, overrides?: Partial<RequestOptions>) => {
      const { url, ...request } = buildRequest(name, input, { ...(await getOptions()), ...overrides });
      const response = await fetch(url, { ...request, redirect: 'manual' });
      return parseResponse(name, { status: response.status, body: await response.text() });
    },
  ]);
  return Object.fromEntries(entries);
}

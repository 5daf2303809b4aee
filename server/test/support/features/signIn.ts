import { buildRequest, type EndpointInput } from '@handrail/contract';
import type { MailSink } from '../../../../dev/workspace/mailSink';
import type { TestAccount } from '../testAccount';

export const unauthenticated = { status: 401, code: 'unauthenticated' };

/** Signs in through the API, as another phone of the account's owner. */
export function signIn(account: TestAccount, input: Partial<EndpointInput<'signIn'>> = {}) {
  return account.signIn({ email: account.email, password: account.password, ...input }, { token: undefined });
}

/** Sends a sign-in as a reverse proxy on loopback forwards it for a client at `clientAddress`. */
export async function forwardSignIn(apiUrl: string, clientAddress: string, input: EndpointInput<'signIn'>) {
  const { url, headers, ...request } = buildRequest('signIn', input, { baseUrl: apiUrl });
  const response = await fetch(url, {
    ...request,
    headers: { ...headers, 'X-Forwarded-For': clientAddress },
  });
  return { status: response.status, headers: response.headers, body: await response.text() };
}

export function getLatestCode({ messages }: MailSink) {
  return /^Code: (.+)$/m.exec(messages.at(-1)!.text)![1]!;
}

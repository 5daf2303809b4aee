import type { Tokens } from '@handrail/contract';
import type { CallEndpoint } from './ActiveSession';
import { SessionClosedError } from './errors';
import { isUnauthenticated } from './sendRequest';

type TokenPair = Pick<Tokens, 'accessToken' | 'refreshToken'>;

interface EndpointCallerOptions {
  /** Sends one request with the access token that `getTokens` returns at that moment. */
  sendWithToken: CallEndpoint;
  /** Returns only tokens that `saveTokens` has finished saving. */
  getTokens: () => TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onRefreshRefused: () => void;
}

/**
 * Answers a 401 with one refresh, shared by concurrent calls, and one retry. The server accepts the previous
 * refresh token until a new token is used, so a lost response or a failed save leaves the session valid.
 */
export function createEndpointCaller(options: EndpointCallerOptions): CallEndpoint {
  const { sendWithToken, getTokens, saveTokens, onRefreshRefused } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const input = { refreshToken: getTokens().refreshToken };
      const { accessToken, refreshToken } = await sendWithToken('refreshTokens', input);
      await saveTokens({ accessToken, refreshToken });
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      onRefreshRefused();
      throw new SessionClosedError();
    } finally {
      pendingRefresh = null;
    }
  }

  return async (name, input, callOptions) => {
    const { accessToken } = getTokens();
    try {
      return await sendWithToken(name, input, callOptions);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }
    // A 401 for a token that has since been replaced needs only the retry.
    if (accessToken === getTokens().accessToken) pendingRefresh ??= refreshTokens();
    await pendingRefresh;
    return sendWithToken(name, input, callOptions);
  };
}

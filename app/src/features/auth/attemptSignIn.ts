import { ApiError } from '@handrail/contract';
import type { Credentials, SessionManager } from '../../session/SessionManager';

/** The server reports that it e-mailed a code as a refusal, which is not an error to the user. */
export async function attemptSignIn(
  sessionManager: SessionManager,
  credentials: Credentials,
): Promise<'signedIn' | 'codeSent'> {
  try {
    await sessionManager.signIn(credentials);
    return 'signedIn';
  } catch (error) {
    if (error instanceof ApiError && error.code === 'codeRequired') return 'codeSent';
    throw error;
  }
}

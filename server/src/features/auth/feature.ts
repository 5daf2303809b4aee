import type { authEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { loadProfile } from './loadProfile';
import { refreshTokens } from './refreshTokens';
import { signIn } from './signIn';
import { signOut } from './signOut';

export function createAuthFeature(services: Services): Feature<typeof authEndpoints> {
  const { database } = services;
  return {
    handlers: {
      signIn: (input, { ipAddress }) => signIn(services, { ...input, ipAddress }),
      refreshTokens: ({ refreshToken }) => refreshTokens(services, refreshToken),
      signOut: ({ refreshToken }, { bearerToken }) => signOut(database, bearerToken, refreshToken),
      getProfile: (_input, { actor }) => loadProfile(database, actor),
    },
  };
}

import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineOpenEnum, defineText, timestampSchema } from '../core/fields';
import { permissionSchema, roles } from '../core/permissions';

export const signInDurations = ['1d', '7d', '30d'] as const;
export type SignInDuration = (typeof signInDurations)[number];
export const daysBySignInDuration: Record<SignInDuration, number> = { '1d': 1, '7d': 7, '30d': 30 };
export const defaultSignInDuration: SignInDuration = '7d';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Enter an e-mail address'));
export const passwordSchema = z.string().min(1, 'Enter your password').max(256, 'Use at most 256 characters');

export const profileSchema = z.object({
  user: z.object({ id: z.string(), name: z.string(), email: z.string(), role: defineOpenEnum(roles) }),
  permissions: z.array(permissionSchema),
  /** False when the account has no usable MeshCentral user, and so sees no devices. */
  isLinked: z.boolean(),
  policy: z.object({ requireLock: z.boolean(), maxSignInDays: z.number() }),
  apiVersion: z.number(),
});
export type Profile = z.output<typeof profileSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The end of the session: sign-in time plus its duration. A refresh does not extend it. */
  expiresAt: timestampSchema,
});
export type Tokens = z.output<typeof tokensSchema>;

const signInSchema = z.object({
  ...tokensSchema.shape,
  ...profileSchema.shape,
  pollToken: z.string(),
  signedInAt: timestampSchema,
});
export type SignIn = z.output<typeof signInSchema>;

export const authEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. Refused with `codeRequired` when a code was e-mailed: repeat the request with `code`.',
    permission: 'public',
    input: z.object({
      email: emailSchema,
      password: passwordSchema,
      code: defineText(40).optional(),
      signInDuration: z.enum(signInDurations).default(defaultSignInDuration),
      phoneName: defineText(100).optional(),
    }),
    response: signInSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    permission: 'public',
    input: z.object({ refreshToken: defineText(200) }),
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of the bearer token or of `refreshToken`. Expired tokens are accepted.',
    permission: 'public',
    input: z.object({ refreshToken: defineText(200).optional() }),
    response: z.void(),
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: "The caller's account, permissions and the workspace's policy",
    permission: 'signedIn',
    input: z.object({}),
    response: profileSchema,
  },
} as const satisfies EndpointTable;

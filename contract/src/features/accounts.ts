import { z } from 'zod';
import type { EndpointTable } from '../core/endpoint';
import { defineText, idSchema, timestampSchema } from '../core/fields';
import { definePage } from '../core/paging';
import { emailSchema, passwordSchema, signInDurations } from './auth';

export const newPasswordSchema = z
  .string()
  .min(12, 'Use at least 12 characters')
  .max(256, 'Use at most 256 characters');

const accountSecuritySchema = z.object({
  /** The person's own choice of an e-mailed code as a second sign-in step. */
  requiresCode: z.boolean(),
  /** The workspace requires the code whatever the person chooses. */
  isCodeRequiredByWorkspace: z.boolean(),
  /** The person has a second factor in MeshCentral, so the code is required whatever they choose. */
  isCodeRequiredByMeshCentral: z.boolean(),
  /** False when the workspace has no mail settings, so a code cannot be switched on. */
  canSendMail: z.boolean(),
});
export type AccountSecurity = z.output<typeof accountSecuritySchema>;

const phoneSessionSchema = z.object({
  id: z.string(),
  phoneName: z.string().nullable(),
  signedInAt: timestampSchema,
  /** Accurate to a minute. The background poll does not count as activity. */
  lastActiveAt: timestampSchema,
  expiresAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type PhoneSession = z.output<typeof phoneSessionSchema>;

const workspacePolicySchema = z.object({
  requireCode: z.boolean(),
  requireLock: z.boolean(),
  maxSignInDays: z.number(),
});
export type WorkspacePolicy = z.output<typeof workspacePolicySchema>;

export const accountEndpoints = {
  setPassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Finish an invitation or a password reset with the e-mailed code',
    permission: 'public',
    input: z.object({ email: emailSchema, code: defineText(40), newPassword: newPasswordSchema }),
    response: z.void(),
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: "Change the caller's password and end their other sessions",
    permission: 'account.update',
    input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    response: z.void(),
  },
  getAccountSecurity: {
    method: 'GET',
    path: '/me/security',
    summary: 'Whether the caller signs in with an e-mailed code, and why',
    permission: 'signedIn',
    input: z.object({}),
    response: accountSecuritySchema,
  },
  updateAccountSecurity: {
    method: 'PATCH',
    path: '/me/security',
    summary: "Switch the caller's sign-in code on or off. Switching it off needs `currentPassword`.",
    permission: 'account.update',
    input: z.object({ requiresCode: z.boolean(), currentPassword: passwordSchema.optional() }),
    response: accountSecuritySchema,
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: "The caller's signed-in phones, the current one first",
    permission: 'signedIn',
    input: z.object({}),
    response: definePage(phoneSessionSchema),
  },
  endSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: "Sign out one of the caller's phones",
    permission: 'account.update',
    input: z.object({ id: idSchema }),
    response: z.void(),
  },
  getWorkspacePolicy: {
    method: 'GET',
    path: '/workspace/policy',
    summary: 'The sign-in rules of the workspace',
    permission: 'signedIn',
    input: z.object({}),
    response: workspacePolicySchema,
  },
  updateWorkspacePolicy: {
    method: 'PATCH',
    path: '/workspace/policy',
    summary: 'Change the sign-in rules. A lower `maxSignInDuration` also shortens existing sessions.',
    permission: 'workspace.update',
    input: z.object({
      requireCode: z.boolean().optional(),
      requireLock: z.boolean().optional(),
      maxSignInDuration: z.enum(signInDurations).optional(),
    }),
    response: workspacePolicySchema,
  },
} as const satisfies EndpointTable;

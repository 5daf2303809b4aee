import { ApiError } from '@handrail/contract';
import type { Mailer, Services } from './services';

export function createMailNotConfiguredError(): ApiError {
  return new ApiError(409, 'mailNotConfigured', 'This needs e-mail, and the workspace has no mail settings');
}

export function requireMailer({ mailer }: Pick<Services, 'mailer'>): Mailer {
  if (mailer) return mailer;
  throw createMailNotConfiguredError();
}

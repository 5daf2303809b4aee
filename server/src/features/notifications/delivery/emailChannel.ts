import { ApiError, buildRequest, formatTargetLink, type Target } from '@handrail/contract';
import { z } from 'zod';
import { createMailNotConfiguredError, sendAutomaticMail } from '../../../core/mail';
import type { Services } from '../../../core/services';
import type { Channel } from './Channel';

const footer = 'To change what is sent to you, open More > Notification settings in Handrail.';

const smtpRefusalSchema = z.object({ cause: z.object({ responseCode: z.number() }) });

/** Mail apps do not link a custom scheme, so the link goes through the server when its address is known. */
function buildLink(publicUrl: string | null, { targetType, targetId }: Target): string {
  const target = { targetType, targetId };
  if (!publicUrl) return formatTargetLink(target);
  return buildRequest('redirectToApp', target, { baseUrl: publicUrl }).url;
}

function rethrowWithResponseCode(error: unknown): never {
  const refusal = smtpRefusalSchema.safeParse(error).data;
  if (!refusal) throw error;
  throw new ApiError(502, 'mailFailed', `The mail server refused it (code ${refusal.cause.responseCode})`);
}

export function createEmailChannel(services: Services): Channel {
  return {
    unavailableError: services.mailer ? null : createMailNotConfiguredError(),
    async sendMessage({ email }, message) {
      const link = buildLink(services.settings.publicUrl, message);
      await sendAutomaticMail(services, {
        to: email,
        subject: message.title,
        text: `${message.body}\n\nOpen in Handrail on your phone:\n${link}\n\n${footer}\n`,
        priority: message.severity === 'critical' ? 'high' : 'normal',
      }).catch(rethrowWithResponseCode);
    },
  };
}

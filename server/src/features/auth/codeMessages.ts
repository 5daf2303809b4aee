import type { Duration } from 'date-fns';
import type { CodePurpose } from '../../core/database/tables/auth';

interface CodeMessage {
  purpose: CodePurpose;
  lifetime: Duration;
  subject: string;
  introduction: string;
  closing: string;
}

export const codeMessages = {
  signIn: {
    purpose: 'signIn',
    lifetime: { minutes: 10 },
    subject: 'Your Handrail sign-in code',
    introduction: 'Enter this code in the Handrail app to finish signing in.',
    closing:
      "If you aren't signing in right now, someone else knows your password. Change it in More > Account.",
  },
  invitation: {
    purpose: 'setPassword',
    lifetime: { days: 7 },
    subject: "You're invited to Handrail",
    introduction:
      'Your admin invited you to Handrail. Open the app, choose the invitation option on the sign-in screen, ' +
      'and enter these details with a password of your choice.',
    closing: "If you weren't expecting this, you can ignore it.",
  },
  passwordReset: {
    purpose: 'setPassword',
    lifetime: { hours: 24 },
    subject: 'Choose a new Handrail password',
    introduction:
      'Your admin reset your Handrail password. Open the app, choose the password reset option on the sign-in ' +
      'screen, and enter these details with a new password.',
    closing: "Your old password no longer works. If you weren't expecting this, ask your admin.",
  },
} satisfies Record<string, CodeMessage>;

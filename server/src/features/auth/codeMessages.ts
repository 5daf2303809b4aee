import type { Duration } from 'date-fns';
import type { CodePurpose } from '../../core/database/tables/auth';

interface CodeMessage {
  purpose: CodePurpose;
  lifetime: Duration;
  subject: string;
  introduction: string;
  closing: string;
}

const setPasswordSteps =
  'Open the app, tap "I have an invitation or reset code", and enter these details with a new password.';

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
    introduction: `Your admin invited you to Handrail. ${setPasswordSteps}`,
    closing: "If you weren't expecting this, you can ignore it.",
  },
  passwordReset: {
    purpose: 'setPassword',
    lifetime: { hours: 24 },
    subject: 'Choose a new Handrail password',
    introduction: `Your admin reset your Handrail password. ${setPasswordSteps}`,
    closing: "Your old password no longer works. If you weren't expecting this, ask your admin.",
  },
} satisfies Record<string, CodeMessage>;

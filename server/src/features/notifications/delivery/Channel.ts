import type { Severity, Target } from '@handrail/contract';

export interface Message extends Target {
  title: string;
  body: string;
  severity: Severity;
}

export interface Recipient {
  accountId: string;
  email: string;
  topicRevision: number;
}

export interface Channel {
  /** Set when the workspace has no settings for this channel. */
  unavailableError: Error | null;
  /** Rejects with an ApiError whose message gives the reason and no secret. */
  sendMessage(recipient: Recipient, message: Message): Promise<void>;
}

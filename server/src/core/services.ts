import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { Fleet } from '../fleet/Fleet';
import type { Database } from './database/database';

export interface WorkspaceSettings {
  /** Keys the hashes of codes and derives ntfy topics, so that a database dump alone opens nothing. */
  secretKey: string;
  /** The address that phones sign in to, without a trailing slash. Links in messages start with it. */
  publicUrl: string | null;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  /** The rate limit of one session in one server process. */
  requestsPerMinute: number;
  sampleIntervalSeconds: number;
  /** `imaps://user:password@host/mailbox` */
  imapUrl: string | null;
  ntfy: { url: string; token: string | null } | null;
  rustDesk: { server: string; key: string | null } | null;
}

export interface Mailer {
  transporter: Transporter;
  /** The bare address of the support mailbox, which is the sender of all mail. */
  fromAddress: string;
}

export interface Clock {
  getTime(): Date;
}

/** Everything that a feature may depend on. */
export interface Services {
  database: Database;
  fleet: Fleet;
  /** Null when the workspace has no mail settings. */
  mailer: Mailer | null;
  clock: Clock;
  logger: Logger;
  settings: WorkspaceSettings;
}

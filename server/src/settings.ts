import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { rustDeskServerPattern } from '@handrail/contract';
import dotenv from 'dotenv';
import { z } from 'zod';
import { isRemoteDatabase } from './core/database/isRemoteDatabase';
import { getCredentials, isLoopback } from './core/serverUrls';
import type { WorkspaceSettings } from './core/services';

// No message repeats the value that it refuses, because a value can be a secret.

function defineRequired(description: string): z.ZodString {
  return z.string(`is not set. It is ${description}.`);
}

function defineInteger(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`must be a whole number from ${min} to ${max}.`).int().min(min).max(max);
}

function defineUrl(requirement: string, isAcceptable: (url: URL) => boolean): z.ZodType<string> {
  const message = `must be ${requirement}.`;
  function isValid(text: string): boolean {
    try {
      return isAcceptable(new URL(text));
    } catch {
      return false;
    }
  }
  return z.string(message).trim().refine(isValid, message);
}

function defineMailUrl(scheme: 'smtp' | 'imap'): z.ZodType<string> {
  return defineUrl(
    `${scheme}s://user:password@host, or ${scheme}:// for STARTTLS, with special characters percent-encoded`,
    (url) => {
      const isLoginSufficient = getCredentials(url) !== undefined || scheme === 'smtp';
      const hasScheme = [`${scheme}:`, `${scheme}s:`].includes(url.protocol);
      // Only IMAP has a path. In an SMTP URL it is the rest of a password with an unencoded "/".
      const isPathValid = decodeURIComponent(url.pathname).length <= 1 || scheme === 'imap';
      return hasScheme && isLoginSufficient && isPathValid && url.hostname !== '' && !url.search && !url.hash;
    },
  );
}

const webAddressSchema = defineUrl(
  'an https:// address without credentials or a query',
  (url) =>
    (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url))) &&
    url.href === url.origin + url.pathname,
).transform((text) => new URL(text).href.replace(/\/+$/, ''));

const certificateFileSchema = z.string().transform((path, context) => {
  try {
    const certificates = readFileSync(path, 'utf8');
    new X509Certificate(certificates);
    return certificates;
  } catch {
    context.addIssue('must be the path of a readable PEM certificate file.');
    return z.NEVER;
  }
});

const proxySchema = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text) => (text === 'none' ? [] : text.split(/[\s,]+/)))
  .refine(
    (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success && !proxy.endsWith('/0')),
    'must list the addresses or CIDR ranges of your proxies, or be "loopback", "uniquelocal" or "none".',
  );

const logLevels = ['debug', 'info', 'warn', 'error'] as const;

/** Each section parses the whole environment, so that a command validates only the sections that it uses. */
const sections = {
  connection: z
    .object({
      DATABASE_URL: z
        .string()
        .trim()
        .regex(/^postgres(ql)?:\/\//, 'must be postgres://user:password@host/database.')
        .optional(),
      PGDATABASE: z.string().optional(),
      PGSSLMODE: z.string().optional(),
    })
    .refine(({ DATABASE_URL, PGDATABASE }) => DATABASE_URL ?? PGDATABASE, {
      path: ['DATABASE_URL'],
      message: 'is not set. Set it, or PGDATABASE and the other PG* variables.',
    })
    .transform(({ DATABASE_URL, PGSSLMODE }, context) => {
      try {
        // pg reads the PG* variables itself and defaults to no TLS. An `sslmode` in the URL overrides `ssl`.
        const requiresTls = isRemoteDatabase(DATABASE_URL) && !PGSSLMODE;
        return { connectionString: DATABASE_URL, ...(requiresTls && { ssl: true }) };
      } catch {
        const message =
          'must be a valid URL, with special characters percent-encoded and readable SSL files.';
        context.addIssue({ code: 'custom', path: ['DATABASE_URL'], message });
        return z.NEVER;
      }
    }),

  process: z
    .object({
      HOST: z
        .string()
        .trim()
        .pipe(z.union([z.hostname(), z.ipv6()], 'must be an address or a host name, without a port.'))
        .default('127.0.0.1'),
      PORT: defineInteger(0, 65_535).default(8080),
      LOG_LEVEL: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.enum(logLevels, `must be one of ${logLevels.join(', ')}.`))
        .default('info'),
    })
    .transform(({ HOST, PORT, LOG_LEVEL }) => ({ host: HOST, port: PORT, logLevel: LOG_LEVEL })),

  meshCentral: z
    .object({
      MESHCENTRAL_URL: defineUrl('the https:// address of MeshCentral', (url) => url.protocol === 'https:'),
      MESHCENTRAL_USERNAME: defineRequired("the name of Handrail's service account in MeshCentral").trim(),
      MESHCENTRAL_PASSWORD: defineRequired("the password of Handrail's service account in MeshCentral"),
      MESHCENTRAL_CA_FILE: certificateFileSchema.optional(),
    })
    .transform((variables) => ({
      url: variables.MESHCENTRAL_URL,
      username: variables.MESHCENTRAL_USERNAME,
      password: variables.MESHCENTRAL_PASSWORD,
      caCertificate: variables.MESHCENTRAL_CA_FILE,
    })),

  mail: z
    .object({
      SMTP_URL: defineMailUrl('smtp').optional(),
      MAIL_FROM: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.email('must be an e-mail address without a name.'))
        .optional(),
    })
    .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
      path: ['MAIL_FROM'],
      message: 'is not set. With SMTP_URL, it is the address of the support mailbox.',
    })
    .transform(({ SMTP_URL, MAIL_FROM }) =>
      SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, fromAddress: MAIL_FROM } : null,
    ),

  workspace: z
    .object({
      SECRET_KEY: z
        .string('must be at least 32 random characters: run "openssl rand -hex 32".')
        .trim()
        .min(32),
      PUBLIC_URL: webAddressSchema.optional(),
      TRUST_PROXY: proxyListSchema.default(['loopback']),
      REQUESTS_PER_MINUTE: defineInteger(60, 1_000_000).default(1200),
      SAMPLE_INTERVAL_SECONDS: defineInteger(1, 3600).default(60),
      IMAP_URL: defineMailUrl('imap').optional(),
      NTFY_URL: webAddressSchema.optional(),
      NTFY_TOKEN: z
        .string()
        .trim()
        .regex(/^[!-~]+$/, 'must be an ntfy access token.')
        .optional(),
      RUSTDESK_SERVER: z
        .string()
        .trim()
        .regex(
          new RegExp(`^${rustDeskServerPattern}$`),
          'must be a host name or an IPv4 address, with an optional port.',
        )
        .optional(),
      RUSTDESK_KEY: z
        .string()
        .trim()
        .pipe(z.base64("must be the server's public key, in base64."))
        .optional(),
    })
    .refine(({ NTFY_URL, NTFY_TOKEN }) => NTFY_URL || !NTFY_TOKEN, {
      path: ['NTFY_URL'],
      message: 'is not set, but NTFY_TOKEN is.',
    })
    .refine(({ RUSTDESK_SERVER, RUSTDESK_KEY }) => RUSTDESK_SERVER || !RUSTDESK_KEY, {
      path: ['RUSTDESK_SERVER'],
      message: 'is not set, but RUSTDESK_KEY is.',
    })
    .transform(
      ({ NTFY_URL, NTFY_TOKEN, RUSTDESK_SERVER, RUSTDESK_KEY, ...variables }): WorkspaceSettings => ({
        secretKey: variables.SECRET_KEY,
        publicUrl: variables.PUBLIC_URL ?? null,
        trustedProxies: variables.TRUST_PROXY,
        requestsPerMinute: variables.REQUESTS_PER_MINUTE,
        sampleIntervalSeconds: variables.SAMPLE_INTERVAL_SECONDS,
        imapUrl: variables.IMAP_URL ?? null,
        ntfy: NTFY_URL ? { url: NTFY_URL, token: NTFY_TOKEN ?? null } : null,
        rustDesk: RUSTDESK_SERVER ? { server: RUSTDESK_SERVER, key: RUSTDESK_KEY ?? null } : null,
      }),
    ),
};

type Settings = { [Name in keyof typeof sections]: z.output<(typeof sections)[Name]> };

export const allSectionNames = Object.keys(sections) as (keyof Settings)[];

/** Adds the variables of the file at `path`, if it exists, to those that the environment does not set. */
export function loadEnvironmentFile(path = '.env'): void {
  // Node 20's process.loadEnvFile drops the variable that follows a line of spaces.
  const { error } = dotenv.config({ path, quiet: true });
  if (error && existsSync(path)) throw new Error(`Cannot read ${path}`, { cause: error });
}

/** An empty variable counts as unset. Throws one error that names every wrong variable. */
export function readSettings<Name extends keyof Settings>(
  sectionNames: Name[],
  environment: NodeJS.ProcessEnv = process.env,
): Pick<Settings, Name> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const results = sectionNames.map((name) => ({ name, ...sections[name].safeParse(variables) }));
  const problems = results
    .flatMap(({ error }) => error?.issues ?? [])
    .map(({ path, message }) => `  ${path.join('.')} ${message}`);
  if (problems.length > 0) throw new Error(['Wrong settings:', ...new Set(problems)].join('\n'));
  return Object.fromEntries(results.map(({ name, data }) => [name, data])) as Pick<Settings, Name>;
}

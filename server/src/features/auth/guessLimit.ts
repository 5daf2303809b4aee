import { normalizeIP } from '@fastify/rate-limit';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { computeKeyedHash } from '../../core/hashing';
import { RateLimitError } from '../../core/http/rateLimit';
import type { Services } from '../../core/services';

const windowMinutes = 15;
const knownNetworkDays = 90;
/** The largest IPv6 prefix that one subscriber usually holds. */
const ipv6PrefixLength = 48;

/** A pair is one e-mail address tried from one network. */
const maxGuesses = { pair: 10, network: 100, email: 100 };

interface GuessSource {
  email: string;
  ipAddress: string;
}

interface Counter {
  key: string;
  maxGuessCount: number;
}

/** The pair's counter is first. Guesses made elsewhere never lock a person out of a network that they have used. */
async function listCounters(
  { database, settings }: Services,
  { email, ipAddress }: GuessSource,
): Promise<[Counter, ...Counter[]]> {
  const defineCounter = (type: keyof typeof maxGuesses, subject: string): Counter => ({
    key: computeKeyedHash(settings.secretKey, `guess.${type}`, subject),
    maxGuessCount: maxGuesses[type],
  });
  const network = normalizeIP(ipAddress, ipv6PrefixLength);
  const pair = defineCounter('pair', `${email} ${network}`);
  const knownNetwork = await database
    .selectFrom('knownNetworks')
    .select('key')
    .where('key', '=', pair.key)
    .executeTakeFirst();
  return [pair, defineCounter('network', network), ...(knownNetwork ? [] : [defineCounter('email', email)])];
}

async function countGuess(transaction: DatabaseTransaction, counter: Counter, now: Date): Promise<void> {
  const isExpired = sql`guess_counters.expires_at <= ${now}`;
  const { guessCount, expiresAt } = await transaction
    .insertInto('guessCounters')
    .values({ key: counter.key, guessCount: 1, expiresAt: addMinutes(now, windowMinutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        guessCount: sql`case when ${isExpired} then 1 else guess_counters.guess_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else guess_counters.expires_at end`,
      }),
    )
    .returning(['guessCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (guessCount > counter.maxGuessCount) {
    throw new RateLimitError(
      'tooManyAttempts',
      differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }),
    );
  }
}

/** Subtracts the source's own guesses from every counter, and remembers its network for this e-mail address. */
export async function clearGuesses(services: Services, source: GuessSource): Promise<void> {
  const [pair, ...sharedCounters] = await listCounters(services, source);
  await services.database.transaction().execute(async (transaction) => {
    const cleared = await transaction
      .deleteFrom('guessCounters')
      .where('key', '=', pair.key)
      .returning('guessCount')
      .executeTakeFirst();
    // One statement a row locks the rows in the same order as counting does.
    for (const { key } of sharedCounters) {
      await transaction
        .updateTable('guessCounters')
        .set({ guessCount: sql`greatest(guess_count - ${cleared?.guessCount ?? 0}, 0)` })
        .where('key', '=', key)
        .execute();
    }
    const expiresAt = addDays(services.clock.getTime(), knownNetworkDays);
    await transaction
      .insertInto('knownNetworks')
      .values({ key: pair.key, expiresAt })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ expiresAt }))
      .execute();
  });
}

/**
 * Counts a guess before `verify` runs, so that parallel requests cannot exceed a limit, and clears it when
 * `verify` resolves. Counting never looks at the accounts. A refusal rolls the counts back, so one network
 * cannot use up the limit of an e-mail address.
 */
export async function limitGuesses<Result>(
  services: Services,
  source: GuessSource,
  verify: () => Promise<Result>,
): Promise<Result> {
  const counters = await listCounters(services, source);
  const now = services.clock.getTime();
  await services.database.transaction().execute(async (transaction) => {
    for (const counter of counters) await countGuess(transaction, counter, now);
  });
  const result = await verify();
  await clearGuesses(services, source);
  return result;
}

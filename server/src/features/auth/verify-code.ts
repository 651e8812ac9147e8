import { timingSafeEqual } from 'node:crypto';
import type { SessionRequest } from '@chef-hire/core/accounts/sign-in';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { formatCount } from '@chef-hire/core/common/text';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { SignInChallenges } from '../../platform/database/tables.gen';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { InvalidFieldError, RateLimitError } from '../../platform/errors';
import { findOrCreateUser } from '../accounts';
import { computeKeyedHash } from './keyed-hash';
import { createSession } from './sessions';

const MAX_GUESSES_PER_CODE = 5;
const MAX_WRONG_GUESSES_PER_CONTACT = 10;
const WRONG_GUESS_WINDOW_MS = HOUR_MS;

type Challenge = Selectable<SignInChallenges>;

/** Returns every challenge of the contact behind `challengeId`. The lock makes its guesses run one at a time. */
async function lockContactChallenges(
  { db }: Transaction,
  challengeId: string,
): Promise<Challenge[]> {
  const contact = await db
    .selectFrom('signInChallenges')
    .select(['authId', sql`pg_advisory_xact_lock(hashtextextended(auth_id, 0))`.as('lock')])
    .where('id', '=', challengeId)
    .executeTakeFirst();
  if (!contact) return [];
  return db
    .selectFrom('signInChallenges')
    .selectAll()
    .where('authId', '=', contact.authId)
    .execute();
}

function assertContactHasGuessesLeft(challenges: Challenge[], now: Date): void {
  const newestFirst = challenges
    .flatMap((challenge) => challenge.wrongGuessTimes.map((time) => time.getTime()))
    .sort((first, second) => second - first);
  const limitingGuessMs = newestFirst[MAX_WRONG_GUESSES_PER_CONTACT - 1];
  if (limitingGuessMs === undefined) return;

  const retryAfterMs = limitingGuessMs + WRONG_GUESS_WINDOW_MS - now.getTime();
  if (retryAfterMs <= 0) return;
  const waitText = formatCount(Math.ceil(retryAfterMs / MINUTE_MS), 'minute');
  throw new RateLimitError(`Too many wrong codes. Try again in ${waitText}.`, retryAfterMs);
}

/** Returns a session token, or null for a wrong guess: throwing would roll back its record. */
async function submitGuess(
  tx: Transaction,
  { challengeId, code }: SessionRequest,
): Promise<string | null> {
  const challenges = await lockContactChallenges(tx, challengeId);
  assertContactHasGuessesLeft(challenges, tx.now);

  const challenge = challenges.find(({ id }) => id === challengeId);
  if (
    !challenge?.codeHash ||
    challenge.expiresAt <= tx.now ||
    challenge.wrongGuessTimes.length >= MAX_GUESSES_PER_CODE
  ) {
    throw new InvalidFieldError(
      'code',
      'This code no longer works. Ask for a new one.',
      'code_expired',
    );
  }

  const update = tx.db.updateTable('signInChallenges').where('id', '=', challengeId);
  if (!timingSafeEqual(challenge.codeHash, computeKeyedHash(tx.settings, challengeId, code))) {
    await update.set({ wrongGuessTimes: [...challenge.wrongGuessTimes, tx.now] }).execute();
    return null;
  }
  // The user's row is locked before the challenge's, as in account deletion.
  const userId = await findOrCreateUser(tx, challenge.authId);
  await update.set({ codeHash: null }).execute();
  return createSession(tx.db, userId, tx.now);
}

/** Returns a session token. */
export async function verifyCode(context: Context, request: SessionRequest): Promise<string> {
  const token = await runTransaction(context, (tx) => submitGuess(tx, request));
  if (token) return token;
  throw new InvalidFieldError(
    'code',
    "That code isn't right. Check it and try again.",
    'wrong_code',
  );
}

export async function deleteExpiredChallenges({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<=', addMilliseconds(clock.now(), -WRONG_GUESS_WINDOW_MS))
    .execute();
}

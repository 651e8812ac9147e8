import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context';
import { batchLookup } from '../../platform/database/batch-lookup';
import type { Placeholders } from '../../platform/database/precompile-query';

export interface Recipient {
  /** An e-mail address or a phone number. */
  contact: string;
  pushTokens: { id: string; token: string }[];
}

const lookUpRecipient = batchLookup({
  keyTypes: { userId: 'uuid', app: 'app_name', now: 'timestamptz' },
  selectRow: (
    db,
    { userId, app, now }: Placeholders<{ userId: string; app: AppName; now: Date }>,
  ) =>
    db
      .selectFrom('users')
      .select([
        'authId as contact',
        jsonArrayFrom(
          db
            .selectFrom('pushTokens')
            .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
            .select(['pushTokens.id', 'pushTokens.token'])
            .where('sessions.userId', '=', userId)
            .where('sessions.expiresAt', '>', now)
            .where('pushTokens.app', '=', app),
        ).as('pushTokens'),
      ])
      .where('id', '=', userId)
      .where('authId', 'is not', null)
      .$narrowType<{ contact: NotNull }>(),
});

/** Finds nothing for a deleted account. */
export function findRecipient(
  { db, clock }: Context,
  { userId, app }: { userId: string; app: AppName },
): Promise<Recipient | null> {
  return lookUpRecipient(db, { userId, app, now: clock.now() });
}

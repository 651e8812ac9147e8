import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { notifyUser } from '../notifications';

/** An operator who has never signed in has no account, and is left out. */
async function listOperatorIds({ db, settings }: Transaction): Promise<string[]> {
  const operators = await db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', sql<string>`any(${settings.operatorEmails})`)
    .execute();
  return operators.map(({ id }) => id);
}

/** Makes every operator's open desk refetch. */
export async function publishDeskChange(tx: Transaction): Promise<void> {
  tx.publishEvent(await listOperatorIds(tx), { type: 'account' });
}

/** The text appears on lock screens, so it does not name the problem. */
export async function notifyOfUrgentReport(tx: Transaction, shortCode: string): Promise<void> {
  for (const operatorId of await listOperatorIds(tx)) {
    notifyUser(tx, operatorId, {
      app: 'partner',
      channels: ['push', 'contact'],
      title: `Urgent report on ${shortCode}`,
      body: "Somebody's health may be at risk. The report is at the top of the desk's queue.",
    });
  }
}

import type { Pool } from 'pg';
import { FakePaymentProvider, type LedgerEntry } from './fake-payment-provider';

/** A fake provider that keeps its ledger in the development database, beside the orders that refer to it. */
export async function createPersistentPaymentProvider(pool: Pool): Promise<FakePaymentProvider> {
  await pool.query(`
    create schema if not exists dev;
    create table if not exists dev.ledger_entries (id bigserial primary key, entry json not null);
  `);
  const provider = new FakePaymentProvider(async (entry) => {
    await pool.query('insert into dev.ledger_entries (entry) values ($1)', [JSON.stringify(entry)]);
  });

  const { rows } = await pool.query<{ entry: LedgerEntry }>(
    'select entry from dev.ledger_entries order by id',
  );
  for (const { entry } of rows) provider.applyEntry(entry);
  return provider;
}

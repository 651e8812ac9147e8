import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import type { Job } from '../../platform/jobs/job';

export const PRUNE_VOCABULARY_JOB: Job<object> = {
  name: 'prune_vocabulary',
  payloadSchema: z.object({}),
  maxAttempts: 10,
};

/** Deletes the words that no active kitchen uses, without blocking menu edits during the scan. */
export async function pruneVocabulary(context: Context): Promise<void> {
  await sql`
    delete from search_vocabulary where word in (
      select word from search_vocabulary where deleted_index = 0
      except select unnest(tsvector_to_array(document)) from chef_search where active
    )
  `.execute(context.db);

  // An uncommitted edit may rely on a deleted word. The lock waits for such edits, and their words are then restored.
  await runTransaction(context, ({ db }) =>
    sql`lock table search_vocabulary in share mode`.execute(db),
  );
  await sql`select add_vocabulary_words(array(select chef_id from chef_search))`.execute(
    context.db,
  );
}

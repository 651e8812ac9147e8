import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { processEach } from '../../platform/jobs/sweeper';
import { lockEngagement, publishChange } from '../engagements';
import { listTimedOutAttempts, updatePendingAttempt, type AttemptKey } from '../payments';
import { requestSettlement } from './jobs';
import { OPERATIONS_BY_KIND } from './kinds';

/** Frees what a pending attempt reserved, and has settlement release any hold that it placed. */
export async function abandonAttempt(
  context: Context,
  attempt: AttemptKey,
  { isDeclined } = { isDeclined: false },
): Promise<void> {
  await runTransaction(context, async (tx) => {
    const engagement = await lockEngagement(tx, attempt.engagementId);
    const wasPending = await updatePendingAttempt(tx.db, attempt.id, {
      state: 'abandoned',
      isDeclined,
      isCleared: isDeclined,
    });
    if (wasPending) {
      await OPERATIONS_BY_KIND[engagement.kind].releaseCapacity(tx, engagement.id);
      publishChange(tx, engagement);
    }
    if (!isDeclined) await requestSettlement(tx, engagement.id);
  });
}

export async function abandonTimedOutAttempts(context: Context): Promise<void> {
  await processEach(
    context,
    await listTimedOutAttempts(context.db, context.clock.now()),
    abandonAttempt,
  );
}

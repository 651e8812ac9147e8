import { MINUTE_MS } from '@chef-hire/core/common/durations';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { createJobRequest, insertJobs, type Job } from '../../platform/jobs/job';
import type { PushFailure } from '../../ports/push-sender';
import type { Delivery } from './notice';
import { deletePushToken } from './push-tokens';
import type { Recipient } from './recipient';

/** Expo has receipts ready after 15 minutes, and discards them after 24 hours. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

const receiptCheckSchema = z.object({
  tickets: z.array(z.object({ receiptId: z.string(), tokenId: z.string() })),
});
type ReceiptCheck = z.infer<typeof receiptCheckSchema>;

export const CHECK_PUSH_RECEIPTS_JOB: Job<ReceiptCheck> = {
  name: 'check_push_receipts',
  payloadSchema: receiptCheckSchema,
  maxAttempts: 10,
};

async function handlePushFailure(
  { db, logger }: Context,
  tokenId: string,
  failure: PushFailure,
): Promise<void> {
  logger.warn({ reason: failure.reason }, 'Push failed');
  if (failure.isTokenDead) await deletePushToken(db, tokenId);
}

export async function sendPush(
  context: Context,
  { pushTokens: tokens }: Recipient,
  { title, body, data }: Delivery,
): Promise<void> {
  if (tokens.length === 0) return;

  const tickets = await context.push.sendMessages(
    tokens.map(({ token }) => ({ to: token, title, body, data: { ...data } })),
  );

  const acceptedTickets: ReceiptCheck['tickets'] = [];
  for (const [index, { id: tokenId }] of tokens.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'accepted') {
      acceptedTickets.push({ receiptId: ticket.receiptId, tokenId });
    }
    if (ticket?.status === 'failed') await handlePushFailure(context, tokenId, ticket);
  }
  if (acceptedTickets.length === 0) return;

  await insertJobs(context.db, [
    createJobRequest(CHECK_PUSH_RECEIPTS_JOB, { tickets: acceptedTickets }, RECEIPT_DELAY_MS),
  ]);
}

/** Throws while a receipt is not ready, so that the job is retried. */
export async function checkPushReceipts(
  context: Context,
  { tickets }: ReceiptCheck,
): Promise<void> {
  const receipts = await context.push.getReceipts(tickets.map((ticket) => ticket.receiptId));
  for (const { receiptId, tokenId } of tickets) {
    const receipt = receipts.get(receiptId);
    if (receipt?.status === 'failed') await handlePushFailure(context, tokenId, receipt);
  }
  if (receipts.size < tickets.length) {
    throw new Error(`Only ${receipts.size} of ${tickets.length} push receipts are ready`);
  }
}

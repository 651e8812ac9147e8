import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Transaction } from '../../platform/database/transaction';
import type { BatchResult, Job } from '../../platform/jobs/job';
import { deliverySchema, type Delivery, type Notice } from './notice';
import { findRecipient } from './recipient';
import { sendContactNotice } from './send-contact-notice';
import { sendPush } from './send-push';

const SENDERS_BY_CHANNEL = { push: sendPush, contact: sendContactNotice };

/** A push that is sent alone reports progress, and is soon out of date. */
const MAX_PUSH_ONLY_ATTEMPTS = 5;

export const SEND_NOTICE_JOB: Job<Delivery[]> = {
  name: 'send_notice',
  payloadSchema: z.array(deliverySchema),
  maxAttempts: 8,
};

export function notifyUser(tx: Transaction, userId: string, notice: Notice): void {
  const { channels, ...content } = notice;
  const job = channels.includes('contact')
    ? SEND_NOTICE_JOB
    : { ...SEND_NOTICE_JOB, maxAttempts: MAX_PUSH_ONLY_ATTEMPTS };
  tx.enqueueJob(
    job,
    channels.map((channel) => ({ userId, channel, ...content })),
  );
}

/** This is a batch job, so retrying one channel never repeats another. */
export async function sendNotice(context: Context, deliveries: Delivery[]): Promise<BatchResult> {
  const recipient = deliveries[0] && (await findRecipient(context, deliveries[0]));
  return deliveries.map(async (delivery) => {
    if (recipient) await SENDERS_BY_CHANNEL[delivery.channel](context, recipient, delivery);
  });
}

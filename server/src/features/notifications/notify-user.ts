import type { Transaction } from '../../platform/database/transaction';
import type { Notice } from './notice';
import { SEND_PUSH_JOB } from './send-push';
import { SEND_CONTACT_NOTICE_JOB } from './send-contact-notice';

const JOBS_BY_CHANNEL = { push: SEND_PUSH_JOB, contact: SEND_CONTACT_NOTICE_JOB };

/** Each channel has its own job, so that retrying one never repeats another. */
export function notifyUser(tx: Transaction, userId: string, notice: Notice): void {
  const { channels, ...content } = notice;
  for (const channel of channels) tx.enqueueJob(JOBS_BY_CHANNEL[channel], { ...content, userId });
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@chef-hire/core/common/durations';
import * as z from 'zod';
import type { Sms, SmsSender } from '../ports/sms-sender';

const DEFAULT_BASE_URL = 'https://api.twilio.com';
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const RETRY_DELAY_MS = 300;

interface TwilioOptions {
  accountSid: string;
  authToken: string;
  /** A phone number, an alphanumeric sender ID or the SID of a messaging service. */
  from: string;
  baseUrl?: string;
  timeoutMs?: number;
}

/** Twilio's `message` is not read, because it can quote the recipient and errors are logged. */
const twilioErrorSchema = z.object({ code: z.number() });

export function createTwilioSender({
  accountSid,
  authToken,
  from,
  baseUrl = DEFAULT_BASE_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TwilioOptions): SmsSender {
  const senderParameter = /^MG[\da-f]{32}$/i.test(from) ? 'MessagingServiceSid' : 'From';

  async function postMessage({
    to,
    text,
    validitySeconds,
  }: Sms): Promise<{ status: number; body: unknown }> {
    const form = new URLSearchParams({ [senderParameter]: from, To: to, Body: text });
    if (validitySeconds) form.set('ValidityPeriod', String(validitySeconds));
    const response = await fetch(`${baseUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`, {
      method: 'POST',
      headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
      body: form,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  }

  return {
    async sendSms(sms) {
      let response = await postMessage(sms);
      // The API has no idempotency key, and only a 429 guarantees that nothing was sent.
      if (response.status === 429) {
        await sleep(RETRY_DELAY_MS);
        response = await postMessage(sms);
      }
      if (response.status < 300) return;
      const errorCode = twilioErrorSchema.safeParse(response.body).data?.code ?? 'unknown';
      throw new Error(`Twilio returned HTTP ${response.status} with error code ${errorCode}`);
    },
  };
}

import { SECOND_MS } from '@chef-hire/core/common/durations';
import { ANDROID_CHANNEL_ID } from '@chef-hire/core/notifications/schemas';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../ports/push-sender';

interface ExpoPushOptions {
  /** Required when the Expo project has enhanced push security turned on. */
  accessToken?: string;
  /** For each request. The SDK has no timeout of its own. */
  timeoutMs?: number;
}

function convertMessage(message: PushMessage): ExpoPushMessage {
  return { ...message, priority: 'high', sound: 'default', channelId: ANDROID_CHANNEL_ID };
}

/** Expo's `message` is dropped because it quotes the token. */
function convertFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';
  return { status: 'failed', reason, isTokenDead: reason === 'DeviceNotRegistered' };
}

function convertTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok'
    ? { status: 'accepted', receiptId: ticket.id }
    : convertFailure(ticket);
}

function convertReceipt(receipt: ExpoPushReceipt): PushReceipt {
  return receipt.status === 'ok' ? { status: 'delivered' } : convertFailure(receipt);
}

export function createExpoPushSender({
  accessToken,
  timeoutMs = 10 * SECOND_MS,
}: ExpoPushOptions): PushSender {
  const expo = new Expo({ accessToken });
  const timeout = { milliseconds: timeoutMs };

  return {
    async sendMessages(messages) {
      const tickets: ExpoPushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(convertMessage))) {
        tickets.push(...(await pTimeout(expo.sendPushNotificationsAsync(chunk), timeout)));
      }
      return tickets.map(convertTicket);
    },

    async getReceipts(receiptIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receiptsById = await pTimeout(expo.getPushNotificationReceiptsAsync(chunk), timeout);
        for (const [receiptId, receipt] of Object.entries(receiptsById)) {
          receipts.set(receiptId, convertReceipt(receipt));
        }
      }
      return receipts;
    },
  };
}

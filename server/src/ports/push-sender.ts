export interface PushMessage {
  /** A device's push token. */
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushFailure {
  status: 'failed';
  reason: string;
  isTokenDead: boolean;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Returns one ticket for each message, in the same order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Keyed by receipt id. A receipt that is not ready is absent. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}

import { randomUUID } from 'node:crypto';
import type { Mail, MailSender } from '@chef-hire/server/ports/mail-sender';
import type { PushMessage, PushSender } from '@chef-hire/server/ports/push-sender';
import type { Sms, SmsSender } from '@chef-hire/server/ports/sms-sender';

interface Listeners {
  onMessage?: (message: Mail | Sms) => void;
  onPush?: (message: PushMessage) => void;
}

interface Senders {
  mail: MailSender;
  sms: SmsSender;
  push: PushSender;
}

/** Senders that deliver nothing and report each message to a listener. */
export function createRecordingSenders({ onMessage, onPush }: Listeners = {}): Senders {
  function recordMessage(message: Mail | Sms): Promise<void> {
    onMessage?.(message);
    return Promise.resolve();
  }

  return {
    mail: { sendMail: recordMessage },
    sms: { sendSms: recordMessage },
    push: {
      sendMessages(messages) {
        for (const message of messages) onPush?.(message);
        return Promise.resolve(
          messages.map(() => ({ status: 'accepted', receiptId: randomUUID() })),
        );
      },
      getReceipts: (receiptIds) =>
        Promise.resolve(new Map(receiptIds.map((id) => [id, { status: 'delivered' }]))),
    },
  };
}

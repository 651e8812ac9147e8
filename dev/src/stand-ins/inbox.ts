const MAX_MESSAGE_COUNT = 1000;

export interface InboxMessage {
  to: string;
  subject?: string;
  text: string;
}

/** The mail and SMS that the server has sent. */
export class Inbox {
  /** Newest first. */
  readonly messages: InboxMessage[] = [];

  addMessage({ to, subject, text }: InboxMessage): void {
    this.messages.unshift({ to, subject, text });
    this.messages.splice(MAX_MESSAGE_COUNT);
    const [firstLine] = text.split('\n');
    console.log(`To ${to}:`, firstLine);
  }
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  /** The carrier discards the message if it cannot be delivered within this time. */
  validitySeconds?: number;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

/** Mail is plain text, so that text typed by users can never become markup. */
export interface Mail {
  /** Exactly one address. */
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

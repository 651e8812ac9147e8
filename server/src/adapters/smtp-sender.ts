import { SECOND_MS } from '@chef-hire/core/common/durations';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { MailSender } from '../ports/mail-sender';

/** A person who signs in is waiting for the result. nodemailer's defaults are minutes long. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

interface SmtpOptions {
  smtpUrl: string;
  mailFrom: string;
  timeoutMs?: number;
}

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number(), message: z.string() })
  .partial();

/** The text of a server's reply is omitted, because it can quote the recipient and errors are logged. */
function describeSmtpError(error: unknown): string {
  const { code, command, responseCode, message } = smtpErrorSchema.safeParse(error).data ?? {};
  return JSON.stringify({ code, command, ...(responseCode ? { responseCode } : { message }) });
}

export function createSmtpSender({
  smtpUrl,
  mailFrom,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): MailSender {
  const { username, password } = new URL(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise a server that offers no STARTTLS would receive the password in clear text.
    requireTLS: username !== '' || password !== '',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        // A string would be parsed as a list of recipients.
        await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw new Error(`SMTP delivery failed: ${describeSmtpError(error)}`, { cause: error });
      }
    },
  };
}

import type { Logger } from 'pino';
import type { Clock } from '../ports/clock';
import type { MailSender } from '../ports/mail-sender';
import type { PaymentProvider } from '../ports/payment-provider';
import type { PushSender } from '../ports/push-sender';
import type { RoadRouter } from '../ports/road-router';
import type { SmsSender } from '../ports/sms-sender';
import type { Database } from './database/connection';
import type { LivePublisher } from './live/broadcaster';
import type { RateLimiter } from './rate-limiter';
import type { Settings } from './settings';

/** The outside world, which an entry point hands in. Null means that the deployment has none. */
export interface Ports {
  clock: Clock;
  mail: MailSender;
  push: PushSender;
  sms: SmsSender | null;
  payments: PaymentProvider | null;
  roads: RoadRouter | null;
}

/** What a running server gives to its features. */
export interface Context extends Ports {
  settings: Settings;
  db: Database;
  logger: Logger;
  live: LivePublisher;
  rateLimiter: RateLimiter;
  /** Aborted when the server starts to shut down. */
  stopSignal: AbortSignal;
}

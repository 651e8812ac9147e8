import { createSmtpSender } from '@chef-hire/server/adapters/smtp-sender';
import { systemClock } from '@chef-hire/server/adapters/system-clock';
import { createPool } from '@chef-hire/server/platform/database/connection';
import { createLogger } from '@chef-hire/server/platform/logger';
import { startServer, type RunningServer } from '@chef-hire/server/server';
import { DEV_DATABASE_URL } from './databases';
import { chicagoMapFeature, MAP_DARK_STYLE_PATH, MAP_STYLE_PATH } from './demo/map-feature';
import { seedDemo } from './demo/seed-demo';
import type { DevAddresses } from './dev-addresses';
import { createLocalSettings } from './local-settings';
import { createPageFeature } from './page/page-feature';
import { Inbox } from './stand-ins/inbox';
import { createPersistentPaymentProvider } from './stand-ins/persistent-payment-provider';
import { createRecordingSenders } from './stand-ins/recording-senders';
import { startSmtpServer } from './stand-ins/smtp-server';

/** Starts the real server with the stand-ins and the demo data. */
export async function startDevServer(addresses: DevAddresses): Promise<RunningServer> {
  const { listenHost, serverUrl, customerUrl, partnerUrl } = addresses;
  const inbox = new Inbox();
  const settings = createLocalSettings({
    HOST: listenHost,
    PORT: new URL(serverUrl).port,
    PUBLIC_URL: serverUrl,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: await startSmtpServer(inbox),
    MAP_STYLE_URL: serverUrl + MAP_STYLE_PATH,
    MAP_DARK_STYLE_URL: serverUrl + MAP_DARK_STYLE_PATH,
    ALLOWED_ORIGINS: `${customerUrl},${partnerUrl}`,
    // The apps, the demo kitchens and the developer's own scripts all share one address.
    REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });

  const pool = createPool(DEV_DATABASE_URL, 1, createLogger(settings.logLevel));
  const payments = await createPersistentPaymentProvider(pool);
  await seedDemo(pool, settings, payments);

  const { sms, push } = createRecordingSenders({
    onMessage: (message) => inbox.addMessage(message),
  });
  return startServer({
    settings,
    clock: systemClock,
    mail: createSmtpSender(settings),
    sms,
    push,
    payments,
    roads: null,
    extraFeatures: [createPageFeature(addresses, inbox), chicagoMapFeature],
  });
}

import type { Ports } from '../platform/context';
import type { Settings } from '../platform/settings';
import { createExpoPushSender } from './expo-push-sender';
import { loadPaymentProvider } from './load-payment-provider';
import { createOsrmRouter } from './osrm-router';
import { createSmtpSender } from './smtp-sender';
import { systemClock } from './system-clock';
import { createTwilioSender } from './twilio-sender';

/** The real adapter for each outside service that the settings name. */
export async function createPorts(settings: Settings): Promise<Ports> {
  const {
    twilioAccountSid: accountSid,
    twilioAuthToken: authToken,
    twilioFrom: from,
    paymentProviderModule,
    osrmUrl,
  } = settings;
  return {
    clock: systemClock,
    mail: createSmtpSender(settings),
    push: createExpoPushSender({ accessToken: settings.expoAccessToken }),
    sms:
      accountSid && authToken && from ? createTwilioSender({ accountSid, authToken, from }) : null,
    payments: paymentProviderModule ? await loadPaymentProvider(paymentProviderModule) : null,
    roads: osrmUrl ? createOsrmRouter({ baseUrl: osrmUrl }) : null,
  };
}

import { clientConfigSchema } from '@chef-hire/core/common/client-config';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import { UnavailableError } from '../errors';
import { getDeliveryRates } from '../settings';
import type { Api } from './api';

const tags = ['System'];

export function registerSystemRoutes(api: Api, { db, settings, sms, payments }: Context): void {
  api.get(
    '/api/health',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the server can reach its database',
        tags,
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await sql`select 1`.execute(db);
      } catch (error) {
        request.log.warn({ err: error }, 'Health check failed');
        throw new UnavailableError('database_unavailable', 'The database cannot be reached.');
      }
      return { status: 'ok' as const };
    },
  );

  api.get(
    '/api/config',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getConfig',
        summary: "Get the deployment's public settings",
        tags,
        response: { 200: clientConfigSchema },
      },
    },
    () => ({
      currency: settings.currency,
      countries: settings.countries,
      deliveryRates: getDeliveryRates(settings),
      isSmsEnabled: sms !== null,
      isPaymentEnabled: payments !== null,
      publicUrl: settings.publicUrl,
      mapStyleUrl: settings.mapStyleUrl ?? `${settings.publicUrl}/api/map/style.json`,
      mapDarkStyleUrl:
        settings.mapDarkStyleUrl ??
        settings.mapStyleUrl ??
        `${settings.publicUrl}/api/map/style.json?theme=dark`,
      supportUrl: settings.supportUrl ?? null,
      termsUrl: settings.termsUrl ?? null,
      privacyUrl: settings.privacyUrl ?? null,
    }),
  );
}

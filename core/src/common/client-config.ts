import * as z from 'zod';

/** The settings of a deployment that the apps need. */
export const clientConfigSchema = z
  .object({
    currency: z.string(),
    countries: z.array(z.string()),
    deliveryRates: z.object({ baseFee: z.int(), feePerKm: z.int() }),
    isSmsEnabled: z.boolean(),
    isPaymentEnabled: z.boolean(),
    publicUrl: z.string(),
    mapStyleUrl: z.string(),
    mapDarkStyleUrl: z.string(),
    supportUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    privacyUrl: z.string().nullable(),
  })
  .meta({ id: 'ClientConfig' });
export type ClientConfig = z.infer<typeof clientConfigSchema>;

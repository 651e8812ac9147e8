import { isCurrencyCode } from '@chef-hire/core/money/amounts';
import type { DeliveryRates } from '@chef-hire/core/orders/totals';
import * as z from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const feeSchema = z.coerce
  .number('must be a number')
  .int('must be in minor units, such as 300')
  .min(0);

function createCommaListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

/** Each key is read from the environment variable of the same name in UPPER_SNAKE_CASE. */
const settingsSchema = z.object({
  host: z.string().default('127.0.0.1'),
  port: portSchema.default(3000),
  publicUrl: baseUrlSchema,
  databaseUrl: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  databasePoolSize: z.coerce.number('must be a number').int().min(2).default(16),
  secretKey: z.string().min(32, 'must have at least 32 characters'),
  operatorEmails: createCommaListSchema(
    z.email('must list e-mail addresses').toLowerCase(),
  ).default([]),

  countries: createCommaListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'must list two-letter country codes'),
  ).default(['US']),
  currency: z
    .string()
    .toUpperCase()
    .refine(isCurrencyCode, 'must be an ISO 4217 code')
    .default('USD'),
  deliveryBaseFee: feeSchema.default(300),
  deliveryFeePerKm: feeSchema.default(80),
  postcodesFile: z.string().optional(),
  supportUrl: httpUrlSchema.optional(),
  termsUrl: httpUrlSchema.optional(),
  privacyUrl: httpUrlSchema.optional(),

  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }),
  mailFrom: z.string().includes('@', 'must hold an e-mail address'),
  twilioAccountSid: z.string().optional(),
  twilioAuthToken: z.string().optional(),
  twilioFrom: z.string().optional(),
  paymentProviderModule: z.string().optional(),
  expoAccessToken: z.string().optional(),
  osrmUrl: baseUrlSchema.optional(),
  mapStyleUrl: httpUrlSchema.optional(),
  mapDarkStyleUrl: httpUrlSchema.optional(),
  mapOrigins: createCommaListSchema(baseUrlSchema).default([]),

  allowedOrigins: createCommaListSchema(baseUrlSchema).default([]),
  trustedProxies: createCommaListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ).default([]),
  requestsPerMinute: z.coerce.number('must be a number').int().min(1).default(6000),
  metricsHost: z.string().default('127.0.0.1'),
  metricsPort: portSchema.optional(),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

const TWILIO_KEYS = ['twilioAccountSid', 'twilioAuthToken', 'twilioFrom'];

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Invalid settings:', ...problems.map((problem) => `  - ${problem}`)].join('\n'));
  }
}

function getVariableName(key: string): string {
  return key.replace(/[A-Z]/g, '_$&').toUpperCase();
}

function findTwilioProblems(values: Record<string, string>): string[] {
  const missingKeys = TWILIO_KEYS.filter((key) => !(key in values));
  if (missingKeys.length === TWILIO_KEYS.length) return [];
  return missingKeys.map(
    (key) => `${getVariableName(key)}: is required with the other TWILIO settings`,
  );
}

/** Throws a `SettingsError` that lists every problem. A blank variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values: Record<string, string> = {};
  for (const key of Object.keys(settingsSchema.shape)) {
    const value = environment[getVariableName(key)]?.trim();
    if (value) values[key] = value;
  }

  const result = settingsSchema.safeParse(values);
  const problems = [
    ...(result.error?.issues ?? []).map(({ path, message }) => {
      const key = String(path[0]);
      return `${getVariableName(key)}: ${key in values ? message : 'is required'}`;
    }),
    ...findTwilioProblems(values),
  ];
  if (!result.success || problems.length > 0) throw new SettingsError(problems);
  return result.data;
}

export function getDeliveryRates(settings: Settings): DeliveryRates {
  return { baseFee: settings.deliveryBaseFee, feePerKm: settings.deliveryFeePerKm };
}

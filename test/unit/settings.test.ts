import { createPorts } from '@chef-hire/server/adapters/create-ports';
import { parseSettings } from '@chef-hire/server/platform/settings';
import { expect, test } from 'vitest';

const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://chefs.example',
  DATABASE_URL: 'postgres://localhost/chefhire',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@chefs.example',
};

test('every missing setting is listed at once', () => {
  expect(() => parseSettings({})).toThrow(
    /PUBLIC_URL.*DATABASE_URL.*SECRET_KEY.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.for(Object.keys(REQUIRED_VARIABLES))('a missing %s is reported as required', (name) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    `${name}: is required`,
  );
});

test('a secret key of 31 characters is refused', () => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, SECRET_KEY: 'k'.repeat(31) })).toThrow(
    'SECRET_KEY: must have at least 32 characters',
  );
});

test('incomplete Twilio settings are listed beside other problems', () => {
  const variables = { ...REQUIRED_VARIABLES, PORT: 'eighty', TWILIO_ACCOUNT_SID: 'AC1' };

  expect(() => parseSettings(variables)).toThrow(/PORT.*TWILIO_AUTH_TOKEN.*TWILIO_FROM/s);
});

test('values are read as people type them', () => {
  const settings = parseSettings({
    ...REQUIRED_VARIABLES,
    PUBLIC_URL: 'https://chefs.example/ ',
    OPERATOR_EMAILS: 'One@Chefs.example; two@chefs.example,',
    COUNTRIES: 'us, ca',
    CURRENCY: 'cad',
    OSRM_URL: '',
  });

  expect(settings).toMatchObject({
    publicUrl: 'https://chefs.example',
    operatorEmails: ['one@chefs.example', 'two@chefs.example'],
    countries: ['US', 'CA'],
    currency: 'CAD',
  });
});

test('a service that the settings do not name is absent, never a stand-in', async () => {
  expect(await createPorts(parseSettings(REQUIRED_VARIABLES))).toMatchObject({
    payments: null,
    sms: null,
    roads: null,
  });
});

test.for([
  { modulePath: 'missing.js', expectedProblem: 'cannot load missing.js' },
  {
    modulePath: 'test/support/test-clock.ts',
    expectedProblem: 'must export createPaymentProvider',
  },
])(
  'the provider module $modulePath is refused by name',
  async ({ modulePath, expectedProblem }) => {
    const settings = parseSettings({ ...REQUIRED_VARIABLES, PAYMENT_PROVIDER_MODULE: modulePath });

    await expect(createPorts(settings)).rejects.toThrow(expectedProblem);
  },
);

import { parseSettings, type Settings } from '@chef-hire/server/platform/settings';

export const OPERATOR_EMAIL = 'operator@demo.example';

/** Settings for a server that runs with stand-ins. `variables` are named as in the environment. */
export function createLocalSettings(variables: Record<string, string | undefined>): Settings {
  return parseSettings({
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    SECRET_KEY: 'a-key-for-development-and-tests-only',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Chef Hire <hello@demo.example>',
    OPERATOR_EMAILS: OPERATOR_EMAIL,
    LOG_LEVEL: 'error',
    ...variables,
  });
}

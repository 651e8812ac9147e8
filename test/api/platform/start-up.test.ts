import { execa } from 'execa';
import { expect, inject, test } from 'vitest';
import { findFreePort } from '../../support/find-free-port';

test.for([['server/src/main.ts'], ['dev/src/main.ts', '--server-only']])(
  '%s explains wrong database credentials in one sentence',
  async (command) => {
    // The role is unknown, so that a server which trusts local connections refuses it too.
    const databaseUrl = new URL(inject('templateDatabaseUrl'));
    databaseUrl.username = 'chefhire_unknown_role';
    databaseUrl.password = 'wrong';

    const { stderr } = await execa('node', ['--import', 'tsx', ...command], {
      reject: false,
      env: {
        DATABASE_URL: databaseUrl.href,
        PORT: String(await findFreePort()),
        PUBLIC_URL: 'http://localhost',
        SECRET_KEY: 'k'.repeat(32),
        SMTP_URL: 'smtp://127.0.0.1',
        MAIL_FROM: 'hello@test.example',
      },
    });

    expect(stderr).toMatch(/^PostgreSQL at \S+ refused the user or password[^\n]+$/);
  },
);

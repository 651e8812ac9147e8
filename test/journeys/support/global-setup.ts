import { mkdirSync } from 'node:fs';
import { appNameSchema } from '@chef-hire/core/notifications/schemas';
import { dropDatabase } from '@chef-hire/dev/databases';
import { createTemplateDatabase } from '../../support/test-server';
import { getBuildDirectory, updateWebBuild } from './web-builds';

/** Returns the teardown. Workers inherit the environment variable. */
export async function provideTemplateDatabase() {
  const templateDatabaseUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateDatabaseUrl;
  return () => dropDatabase(templateDatabaseUrl);
}

/** JOURNEYS_APP=customer or JOURNEYS_APP=partner skips the export of the other app. */
export default async function prepareJourneys() {
  const onlyApp = appNameSchema.optional().parse(process.env.JOURNEYS_APP);
  for (const app of appNameSchema.options) mkdirSync(getBuildDirectory(app), { recursive: true });
  await Promise.all((onlyApp ? [onlyApp] : appNameSchema.options).map(updateWebBuild));

  return provideTemplateDatabase();
}

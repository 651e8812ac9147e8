import { mkdirSync } from 'node:fs';
import { appNameSchema } from '@chef-hire/core/notifications/schemas';
import { dropDatabase } from '@chef-hire/dev/databases';
import { createTemplateDatabase } from '../../support/test-server';
import { getBuildDirectory, updateWebBuild } from './web-builds';

/** JOURNEYS_APP=customer or JOURNEYS_APP=partner skips the export of the other app. */
export default async function prepareJourneys() {
  const onlyApp = appNameSchema.optional().parse(process.env.JOURNEYS_APP);
  for (const app of appNameSchema.options) {
    mkdirSync(getBuildDirectory(app), { recursive: true });
    if (onlyApp === undefined || onlyApp === app) updateWebBuild(app);
  }

  const templateDatabaseUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateDatabaseUrl;
  return () => dropDatabase(templateDatabaseUrl);
}

import { dropDatabase } from '@chef-hire/dev/databases';
import type { TestProject } from 'vitest/node';
import { createTemplateDatabase } from './test-server';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export default async function provideTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemplateDatabase();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}

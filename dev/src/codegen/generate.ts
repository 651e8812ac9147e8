import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createTemporaryDatabase, dropDatabase } from '../databases';
import { generateApiTypes } from './api-types';
import { generateTableTypes } from './table-types';

const GENERATORS = {
  'server/src/platform/database/tables.gen.ts': generateTableTypes,
  'kit/src/data/api.gen.ts': generateApiTypes,
};

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const databaseUrl = await createTemporaryDatabase();
try {
  for (const [path, generateSource] of Object.entries(GENERATORS)) {
    const source = await generateSource(databaseUrl);
    if (!options.check) {
      await writeFile(path, source);
    } else if (source !== (await readFile(path, 'utf8'))) {
      console.error(`${path} is stale. Run \`npm run generate\`.`);
      process.exitCode = 1;
    }
  }
} finally {
  await dropDatabase(databaseUrl);
}

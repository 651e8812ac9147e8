// The last step of `npm run build`. It writes a .br and a .gz file beside each text file and font,
// so that the server never compresses them per request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_APP_DIRECTORIES } from './web-app-directories';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|svg|ttf)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

for (const directory of Object.values(WEB_APP_DIRECTORIES)) {
  const paths = await readdir(directory, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path))
      .map((path) => compressFile(join(directory, path))),
  );
}

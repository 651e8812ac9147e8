import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createUser } from '../../support/users';
import { createImage } from './photo-fixtures';

const REQUEST_COUNT = 10 * Number(process.env.MALFORMED_REQUEST_COUNT ?? 20);

const BOUNDARY = 'boundary';

const contentTypeArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant(`multipart/form-data; boundary=${BOUNDARY}`) },
  fc.constantFrom(
    'multipart/form-data',
    'multipart/form-data; boundary=',
    'multipart/form-data; boundary=other',
    `multipart/form-data; boundary=${'x'.repeat(300)}`,
    `multipart/mixed; boundary=${BOUNDARY}`,
  ),
);

const dispositionArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant('form-data; name="file"; filename="photo.jpg"') },
  fc.constantFrom(
    'form-data; name="file"',
    'form-data; name="file"; filename=""',
    'form-data; name="other"; filename="photo.jpg"',
    'form-data; name="__proto__"; filename="photo.jpg"',
    `form-data; name="file"; filename*=unknown''%zz`,
    'attachment',
  ),
  fc.string(),
);

/** Any number of parts, each with a whole or broken image, in a body that may be cut short. */
function createBodyArbitrary(image: Buffer) {
  const partArbitrary = fc
    .tuple(
      dispositionArbitrary,
      fc.constantFrom('image/jpeg', 'application/json', 'text/plain; charset=unknown', ''),
      fc.oneof(
        fc.constant(image),
        fc.nat(image.length).map((length) => image.subarray(0, length)),
        fc.uint8Array({ maxLength: 2000, size: 'max' }),
      ),
    )
    .map(([disposition, type, content]) => [
      Buffer.from(`--${BOUNDARY}\r\ncontent-disposition: ${disposition}\r\n`),
      Buffer.from(`content-type: ${type}\r\n\r\n`),
      content,
      Buffer.from('\r\n'),
    ]);

  return fc
    .array(partArbitrary, { maxLength: 3 })
    .map((parts) => Buffer.concat([...parts.flat(), Buffer.from(`--${BOUNDARY}--\r\n`)]))
    .chain((body) =>
      fc.oneof(
        fc.constant(body),
        fc.nat(body.length).map((length) => body.subarray(0, length)),
      ),
    );
}

test('no multipart body gets a server error', async ({ server }) => {
  const { token } = await createUser(server);
  const bodyArbitrary = createBodyArbitrary(await createImage().jpeg().toBuffer());

  await fc.assert(
    fc.asyncProperty(contentTypeArbitrary, bodyArbitrary, async (contentType, body) => {
      const response = await fetch(`${server.url}/api/photos`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
        body,
      });

      expect(response.status, await response.text()).toBeLessThan(500);
    }),
    { numRuns: REQUEST_COUNT },
  );
});

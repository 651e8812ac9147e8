import { expect, test } from 'vitest';
import { parseShortCode } from './parse-short-code';

test.for(['K7M2P', 'k7m2p', '#K7M2P', 'k7m 2p', 'K7M-2P', 'Order K7M2P', 'booking: #k7m2p.'])(
  '%s is the code K7M2P',
  (text) => {
    expect(parseShortCode(text)).toBe('K7M2P');
  },
);

test.for(['', 'K7', 'a@b.co', '555-0142'])('"%s" is not a code', (text) => {
  expect(parseShortCode(text)).toBeNull();
});

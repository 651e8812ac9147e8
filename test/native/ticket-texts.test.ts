import { expect, test } from '@jest/globals';
import { formatLine } from '../../partner/src/features/ticket/ticket-texts';

test("a right-to-left meal name is isolated, so that the line's quantity stays on the left", () => {
  expect(formatLine({ quantity: 2, name: 'كبة' })).toBe('2 × \u200E\u2068كبة\u2069');
});

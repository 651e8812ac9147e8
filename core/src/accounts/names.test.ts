import { expect, test } from 'vitest';
import { formatPublicName, getFirstName } from './names';

test.each([
  ['Pat Lee', 'Pat L.'],
  ['Ana María de la cruz', 'Ana C.'],
  ['Zoë Ångström', 'Zoë Å.'],
  ['Pat Lee 🍜', 'Pat L.'],
  ['Cher', 'Cher'],
  ['', 'Customer'],
])('the public name of "%s" is "%s"', (name, expected) => {
  expect(formatPublicName(name)).toBe(expected);
});

test('the first name omits the rest of the name', () => {
  expect(getFirstName('Pat van Lee')).toBe('Pat');
});

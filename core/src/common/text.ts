import * as z from 'zod';

/** Word processors paste a soft line break as a vertical tab. Dropping it would join two words. */
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL rejects some of them. */
const UNSTORABLE_CHARACTERS = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Soft hyphens, zero-width spaces and direction overrides, which come with pasted text. Joiners are kept: emoji and Persian need them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u202A-\u202E\u2060\uFEFF]/g;

function normalizeMultilineText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** For a contact or a code: converts full-width characters, and drops every formatting character. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

function createTextSchema(normalizeText: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite(normalizeText)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

/** Every user-typed string passes through this schema or the multiline one. Chain `.min(1, …)` to require it. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(normalizeSingleLineText, maxLength);
}

export function createMultilineSchema(maxLength: number): z.ZodString {
  return createTextSchema(normalizeMultilineText, maxLength);
}

/** Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return formatList([items.slice(0, -1).join(', '), ...items.slice(-1)]);
}

/** Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

// Jest runs on V8. Without the APIs that Hermes lacks, a use by a library fails too, which lint cannot see.
const MISSING_APIS: [owner: object, names: string[]][] = [
  [globalThis, ['crypto']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
];

for (const [owner, names] of MISSING_APIS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

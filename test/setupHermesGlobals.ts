// Removes what Node has and Hermes lacks, so that a test fails if the app or a dependency relies on it.
const MISSING_MEMBERS: [owner: object, names: string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
];

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

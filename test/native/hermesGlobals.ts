// Removes the built-ins that Node has and Hermes lacks, so that a library's use of one fails here.
// ESLint covers the project's own code.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');

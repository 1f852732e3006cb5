/** Letters that Unicode normalization does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
// Other marks, such as Indic vowel signs and Japanese voicing marks, are part of the spelling.
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe2f]/g;
// Format characters such as the soft hyphen, and the Arabic elongation stroke.
const IGNORED_PATTERN = /[\p{Cf}\u0640]/gu;
const APOSTROPHE_PATTERN = /[`´‘’ʹʻʼ′]/g;
// Printable ASCII other than the backtick, which covers most text and needs no normalization.
const PLAIN_TEXT_PATTERN = /^[ -_a-~]*$/;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/gu;

const SERIES_AFFIX_PATTERN = /^the | (series|trilogy|quartet|quintet|saga|cycle|chronicles)$/g;

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** Removes differences of case, accent and width. Keeps punctuation, with `'` as the apostrophe. */
export function foldLetters(text: string): string {
  const folded = PLAIN_TEXT_PATTERN.test(text) ? text.toLowerCase() : foldUnicode(text);
  return folded.replaceAll('&', ' and ');
}

/** Returns folded words separated by single spaces: "Nesbø's Catch-22" gives "nesbos catch 22". */
export function foldText(text: string): string {
  return foldLetters(text).replaceAll("'", '').replace(SEPARATOR_PATTERN, ' ').trim();
}

/**
 * Returns the comparison key of a title, author or subject. It also ignores spacing, so that
 * "J.K. Rowling" equals "JK Rowling". Text with no letter or digit is its own key.
 */
export function toTextKey(text: string): string {
  return foldLetters(text).replace(SEPARATOR_PATTERN, '') || text.trim();
}

/** Returns the comparison key of a series, in which "The Dune Chronicles" equals "Dune". */
export function toSeriesKey(seriesName: string): string {
  return toTextKey(foldText(seriesName).replace(SERIES_AFFIX_PATTERN, '') || seriesName);
}

/** Compares authors or subjects by `toTextKey`. */
export function includesName(names: string[], name: string): boolean {
  return names.map(toTextKey).includes(toTextKey(name));
}

import { foldLetters, foldText } from '@reading-habit/core/books/text';

const MAX_WORD_LENGTH = 40;
/** Further words of a query are ignored. */
const MAX_QUERY_WORDS = 16;

// Scripts that do not separate words with spaces, and Korean, which attaches particles to them.
const UNSPACED_RUN_PATTERN =
  /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const PLAIN_WORDS_PATTERN = /^[A-Za-z]{1,20}( [A-Za-z]{1,20})*$/;
const INITIALS_PATTERN = /(?<!\S)\p{L}( \p{L})+(?!\S)/gu;

/** Truncates by code point, so that no surrogate pair is split. */
function truncateCodePoints(text: string, maxLength: number): string {
  return text.length > maxLength ? [...text].slice(0, maxLength).join('') : text;
}

export function isUnspacedScript(word: string): boolean {
  return UNSPACED_RUN_PATTERN.test(word);
}

/** Returns the overlapping pairs of `run`, followed by its last character. */
function splitIntoBigrams(run: string): string[] {
  return [...run].map((character, index, characters) => character + (characters[index + 1] ?? ''));
}

function splitByScript(word: string, splitRun: (run: string) => string[]): string[] {
  if (!isUnspacedScript(word)) return [truncateCodePoints(word, MAX_WORD_LENGTH)];
  return word
    .split(UNSPACED_RUN_PATTERN)
    .filter(Boolean)
    .flatMap((run) =>
      isUnspacedScript(run) ? splitRun(run) : truncateCodePoints(run, MAX_WORD_LENGTH),
    );
}

/**
 * Returns the words under which `text` is found. Punctuated words are listed both split and
 * joined, so that "catch 22", "catch22", "etranger" and "jk rowling" all match.
 */
export function listIndexWords(text: string): string[] {
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase().split(' ');

  const foldedText = foldText(text);
  const words = new Set(foldedText.split(' '));
  for (const initials of foldedText.match(INITIALS_PATTERN) ?? []) {
    words.add(initials.replaceAll(' ', ''));
  }
  for (const punctuatedWord of foldLetters(text).split(/\s+/)) {
    const parts = punctuatedWord.match(WORD_PATTERN) ?? [];
    if (parts.length > 1) for (const word of [...parts, parts.join('')]) words.add(word);
  }
  words.delete('');
  return [...words].flatMap((word) => splitByScript(word, splitIntoBigrams));
}

/** Returns the words of a query, in order. For equal text they are a subset of the index words. */
export function listQueryWords(query: string): string[] {
  const splitRun = (run: string): string[] => {
    const bigrams = splitIntoBigrams(run);
    return bigrams.length > 1 ? bigrams.slice(0, -1) : bigrams;
  };
  const words = foldText(query).match(WORD_PATTERN) ?? [];
  return words.flatMap((word) => splitByScript(word, splitRun)).slice(0, MAX_QUERY_WORDS);
}

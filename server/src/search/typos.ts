import type { Db } from '../db/database';
import { getSearchIndex } from './engines';
import { isUnspacedScript } from './words';

const MAX_CORRECTED_WORD_LENGTH = 24;

/** Folded alphabets. A word in another script gets deletions and transpositions only. */
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяґєіђјљњћџ',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'ءابتثجحخدذرزسشصضطظعغفقكلمنهويپچژگ',
  'אבגדהוזחטיךכלםמןנסעףפץצקרשת',
].map((letters) => [...letters]);

/** Returns the strings one deletion, transposition, substitution or insertion away from `word`. */
export function listSingleEdits(word: string): string[] {
  const characters = [...word];
  const alphabet = ALPHABETS.find((letters) => letters.some((letter) => word.includes(letter)));
  const edits = new Set<string>();
  for (let index = 0; index <= characters.length; index++) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = '', ...remainder] = characters.slice(index);
    const tail = remainder.join('');
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const letter of alphabet ?? []) {
      edits.add(head + letter + next + tail);
      edits.add(head + letter + current + next + tail);
    }
  }
  edits.delete(word);
  edits.delete('');
  return [...edits];
}

/** True if the strings are equal or differ by one of the edits of `listSingleEdits`. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const hasEqualTails = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualTails(1, 1) ||
    hasEqualTails(1, 0) ||
    hasEqualTails(0, 1) ||
    (isTransposed && hasEqualTails(2, 2))
  );
}

/** Returns the indexed words that are one edit away, for those of `words` that have any. */
export async function findCorrections(db: Db, words: string[]): Promise<Map<string, string[]>> {
  const correctableWords = words.filter(
    (word) => word.length <= MAX_CORRECTED_WORD_LENGTH && !isUnspacedScript(word),
  );
  if (correctableWords.length === 0) return new Map();
  const edits = correctableWords.flatMap(listSingleEdits);
  const knownEdits = [...new Set(await getSearchIndex(db).filterKnownWords(db, edits))];
  const corrections = new Map<string, string[]>();
  for (const word of correctableWords) {
    const nearWords = knownEdits.filter((edit) => edit !== word && isWithinOneEdit(word, edit));
    if (nearWords.length > 0) corrections.set(word, nearWords);
  }
  return corrections;
}

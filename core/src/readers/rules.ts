import { foldNickname } from '../accounts/rules';
import { foldText, toTextKey } from '../books/text';

export const RECENT_REVIEW_COUNT = 10;
export const MAX_READER_SEARCH_RESULTS = 30;
export const MAX_READER_QUERY_LENGTH = 100;

/** Ignores case, accents, spacing and punctuation: "Zoë_Reads" gives "zoereads". */
export function toNicknameTerm(text: string): string {
  return toTextKey(foldNickname(text));
}

/** Returns a term from each word onwards, so that a prefix search for "owl" finds "night_owl". */
export function listNicknameTerms(nickname: string): string[] {
  const words = foldText(foldNickname(nickname)).split(' ');
  const suffixes = words.map((_word, index) => words.slice(index).join(''));
  return [...new Set([toNicknameTerm(nickname), ...suffixes])].filter((term) => term !== '');
}

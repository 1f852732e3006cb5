export const DELETED_READER_NICKNAME = 'deleted reader';

/** Shown for an account that has not completed profile set-up. */
export const NEW_READER_NICKNAME = 'new reader';

/** Returns the uniqueness key, which ignores case, width, spacing and invisible code points. */
export function foldNickname(nickname: string): string {
  // JavaScript has no case folding. The round trip through upper case maps ß to ss and ς to σ.
  const caseFolded = nickname.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return caseFolded
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isReservedNickname(nickname: string): boolean {
  return [DELETED_READER_NICKNAME, NEW_READER_NICKNAME].includes(foldNickname(nickname));
}

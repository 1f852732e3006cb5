const LINE_BREAK_OR_CONTROL_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Replaces each run of line breaks and other control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(LINE_BREAK_OR_CONTROL_PATTERN, ' ');
}

export function isSingleLine(text: string): boolean {
  return toSingleLine(text) === text;
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Returns the mean to two decimals, or null when `ratingCount` is 0. */
export function calculateAverageRating(ratingSum: number, ratingCount: number): number | null {
  return ratingCount === 0 ? null : Math.round((ratingSum * 100) / ratingCount) / 100;
}

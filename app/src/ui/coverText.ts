const FULL_WIDTH_CHARACTER = /[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFF60\u{1F000}-\u{3FFFF}]/u;
/** A line can break after a space or a hyphen, and around any Chinese or Japanese character. */
const UNBREAKABLE_RUN = /[\u2E80-\u9FFF]|[^\s\u2E80-\u9FFF-]+-?|-/gu;
const FONT_SIZE_STEP = 0.25;

/** Estimates a character's width in Literata SemiBold, in ems, as an upper bound. */
function estimateCharacterWidth(character: string): number {
  if (FULL_WIDTH_CHARACTER.test(character)) return 1;
  if (/[mwMW]/.test(character)) return 0.98;
  if (/[ .,:;!'’]/.test(character)) return 0.28;
  if (/[fijltI-]/.test(character)) return 0.42;
  return character === character.toLowerCase() ? 0.6 : 0.76;
}

function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Returns the number of wrapped lines, or Infinity if a word is wider than `lineWidth` ems. */
function countLines(text: string, lineWidth: number): number {
  let lineCount = 1;
  let lineStart = 0;
  for (const { 0: run, index } of text.matchAll(UNBREAKABLE_RUN)) {
    if (estimateTextWidth(run) > lineWidth) return Infinity;
    if (estimateTextWidth(text.slice(lineStart, index + run.length)) > lineWidth) {
      lineCount += 1;
      lineStart = index;
    }
  }
  return lineCount;
}

export interface TextBounds {
  width: number;
  maxLines: number;
  minFontSize: number;
  maxFontSize: number;
}

/**
 * Returns the largest font size at which `text` fits `bounds` with no word broken. Widths are
 * estimated because measuring takes a second render, and the web has no `adjustsFontSizeToFit`.
 */
export function fitFontSize(text: string, bounds: TextBounds): number {
  for (let size = bounds.maxFontSize; size > bounds.minFontSize; size -= FONT_SIZE_STEP) {
    if (countLines(text, bounds.width / size) <= bounds.maxLines) return size;
  }
  return bounds.minFontSize;
}

const MAX_FULL_TITLE_LENGTH = 32;

/** Drops the subtitle or series note of a long title. */
export function getCoverTitle(title: string): string {
  return title.length > MAX_FULL_TITLE_LENGTH ? title.replace(/(?:[:;] | \().*/, '') : title;
}

const SURNAME = /(?<=^| )(?:(?:da|de|del|der|di|du|la|le|van|von) )*\S+$/i;

/** Returns the last word of `author` with its particles, ignoring a generational suffix. */
export function getSurname(author: string): string {
  return SURNAME.exec(author.replace(/,? (?:Jr|Sr|II|III)\.?$/, ''))?.[0] ?? author;
}

/** The accessible name of a control that shows only a cover: the cover's text, for voice control. */
export function getCoverLabel(book: { title: string; authors: readonly string[] }): string {
  return [getCoverTitle(book.title), ...book.authors].join(', ');
}

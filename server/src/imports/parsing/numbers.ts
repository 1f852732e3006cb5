import { parseIsbn } from '@reading-habit/core/books/isbn';

const GROUPED_INTEGER_PATTERN = /^(\d{1,3}(?:[\s,.']\d{3})+)(?:[.,]0{1,2})?$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d+)?(e[-+]?\d+)?$/i;
const STARS_PATTERN = /^([★⭐]*)(½?)☆*$/;
const RATING_UNIT_PATTERN = / ?(\/ ?5|stars?)$/i;
/** An ISBN-13 in exponent notation that still has all its digits. */
const EXPONENT_ISBN_PATTERN = /^(9)[.,](\d{12})e\+?12$/i;

function parseDecimal(text: string): number | null {
  const digits = text.normalize('NFKC');
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Accepts "1,016", "1.016" and "1016.0". Returns null unless `text` is an integer in the range. */
export function parseInteger(text: string, min: number, max: number): number | null {
  const groupedDigits = GROUPED_INTEGER_PATTERN.exec(text)?.[1];
  const value = parseDecimal(groupedDigits?.replace(/\D/g, '') ?? text);
  return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
}

/** Rounds to half stars, where 0 means unrated. Returns null unless `text` is a rating up to 5. */
export function parseRating(text: string): number | null {
  const [isStars, stars = '', halfStar] = STARS_PATTERN.exec(text.replaceAll('\uFE0F', '')) ?? [];
  const value = isStars
    ? stars.length + (halfStar ? 0.5 : 0)
    : parseDecimal(text.replace(RATING_UNIT_PATTERN, ''));
  return value !== null && value >= 0 && value <= 5 ? Math.round(value * 2) / 2 : null;
}

/** Also repairs an ISBN that a spreadsheet treated as a number, unless it lost digits. */
export function parseIsbnCell(text: string): string | null {
  const isbn = text
    .replace(/[[\]="']/g, '')
    .replace(EXPONENT_ISBN_PATTERN, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[.,]/g, '');
  return parseIsbn(/^\d{7,9}$/.test(isbn) ? isbn.padStart(10, '0') : isbn);
}

// Only the check digit is validated. A table of registered ranges would go out of date, and then
// reject the newest books.

const LABEL_PATTERN = /^isbn(-?1[03](?=[:\s]))?\s*:?/i;
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

function computeIsbn13CheckDigit(digits: string): string {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return String((10 - (sum % 10)) % 10);
}

function computeIsbn10CheckDigit(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index + 1), 0);
  return sum % 11 === 10 ? 'X' : String(sum % 11);
}

/** Completes the first twelve digits of an ISBN-13. */
export function appendIsbn13CheckDigit(digits: string): string {
  return digits + computeIsbn13CheckDigit(digits);
}

/** Returns the ISBN-13 for any spelling of an ISBN-10 or ISBN-13, or null if `text` is neither. */
export function parseIsbn(text: string): string | null {
  const isbn = text
    .normalize('NFKC')
    .trim()
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
  const digits = isbn.slice(0, -1);
  if (/^97[89]\d{10}$/.test(isbn) && isbn.endsWith(computeIsbn13CheckDigit(digits))) return isbn;
  if (/^\d{9}[\dX]$/.test(isbn) && isbn.endsWith(computeIsbn10CheckDigit(digits))) {
    return appendIsbn13CheckDigit(`978${digits}`);
  }
  return null;
}

/** Returns null for the 979 prefix, which has no ISBN-10. */
export function toIsbn10(isbn13: string): string | null {
  const digits = isbn13.slice(3, -1);
  return isbn13.startsWith('978') ? digits + computeIsbn10CheckDigit(digits) : null;
}

import { compile } from 'html-to-text';

const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n]/gu;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const HTML_PATTERN =
  /<\/?(a|b|blockquote|br|div|em|i|img|li|p|s|span|spoiler|strong|u)[\s/>]|&#?\w+;/i;

/** An apostrophe that keeps a spreadsheet from running the cell as a formula. */
export const FORMULA_ESCAPE_PATTERN = /^'(?='*[-=+@－＝＋＠])/;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Removes control characters, padding, and the wrappers that mark a spreadsheet cell as text. */
export function cleanCell(cell: string): string {
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(FORMULA_ESCAPE_PATTERN, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps at most `maxLength` UTF-16 code units, and never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd();
}

export function splitList(text: string, separator: RegExp = /[,;|]/): string[] {
  return text ? text.split(separator).map(collapseWhitespace).filter(Boolean) : [];
}

export function hasMarkup(text: string): boolean {
  return HTML_PATTERN.test(text);
}

/** Leaves text without markup unchanged, so that "a <3 b" survives. */
export function toPlainText(text: string): string {
  return hasMarkup(text) ? convertHtml(text).trim() : text;
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_REASON_LENGTH } from './rules';

/** Bounds the work that the patterns below do on a recommender's text. */
const MAX_RAW_REASON_LENGTH = 2000;

const MARKUP_PATTERN = /<\/?[a-z][^<>]*>/gi;
const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S*/gi;
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Surrogate}\p{Bidi_Control}]/gu;

/** Cuts `text` to `maxLength` user-perceived characters, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...splitGraphemes(text)];
  if (characters.length <= maxLength) return text;
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Reduces a recommender's reason to one line of plain text that a roadmap can be saved with. */
export function sanitizeReason(rawReason: string): string | null {
  const reason = rawReason
    .slice(0, MAX_RAW_REASON_LENGTH)
    .replace(UNPRINTABLE_PATTERN, ' ')
    .replace(MARKUP_PATTERN, '')
    .replace(URL_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
  return truncateText(reason, MAX_REASON_LENGTH) || null;
}

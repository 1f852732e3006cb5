/** Backgrounds of drawn covers and avatars. They are the same in light and dark mode. */
export const COVER_COLORS = [
  '#27455C',
  '#2F5D46',
  '#85561A',
  '#7A2E2A',
  '#1F2A3C',
  '#5A4473',
  '#94432A',
  '#1F5A60',
  '#565A2A',
  '#6B2F4B',
] as const;

export const COVER_TEXT_COLOR = '#F8F0E0';

/** Returns the same colour for the same `id` on every device. */
export function getCoverColor(id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return COVER_COLORS[hash % COVER_COLORS.length] ?? COVER_COLORS[0];
}

// Each name is a key of `FONT_FILES`.

export const fontFamily = { sans: 'Inter_400Regular', serif: 'Literata_400Regular' } as const;

/** Text styles for the semibold weight. */
export const strongFont = {
  sans: { fontFamily: 'Inter_600SemiBold' },
  serif: { fontFamily: 'Literata_600SemiBold' },
} as const;

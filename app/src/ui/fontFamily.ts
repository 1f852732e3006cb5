/** Each name is a key of `FONT_FILES`. */
export const fontFamily = {
  sans: 'Inter_400Regular',
  sansStrong: 'Inter_600SemiBold',
  serif: 'Literata_400Regular',
  serifStrong: 'Literata_600SemiBold',
} as const;

/** The browser draws text in a fallback family until the bundled font has loaded. */
export const fontFamily = {
  sans: 'Inter_400Regular, system-ui, sans-serif',
  sansStrong: 'Inter_600SemiBold, system-ui, sans-serif',
  serif: 'Literata_400Regular, Georgia, serif',
  serifStrong: 'Literata_600SemiBold, Georgia, serif',
} as const;

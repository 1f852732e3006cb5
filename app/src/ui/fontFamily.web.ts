// A fallback family draws text until the bundled font has loaded, and scripts that the font lacks.

export const fontFamily = {
  sans: 'Inter_400Regular, system-ui, sans-serif',
  serif: 'Literata_400Regular, Georgia, serif',
} as const;

/** `fontWeight` makes the fallback family bold too. */
export const strongFont = {
  sans: { fontFamily: 'Inter_600SemiBold, system-ui, sans-serif', fontWeight: '600' },
  serif: { fontFamily: 'Literata_600SemiBold, Georgia, serif', fontWeight: '600' },
} as const;

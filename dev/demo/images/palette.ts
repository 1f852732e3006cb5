export const COLORS = {
  forest: '#1F5C45',
  sage: '#9DBBA4',
  rust: '#B4491A',
  apricot: '#F0B487',
  gold: '#DDA73F',
  navy: '#27405E',
  sky: '#B5CFDD',
  plum: '#6B3A55',
  rose: '#E8BDB6',
  cream: '#F6ECD9',
  walnut: '#6A4630',
  ink: '#27211C',
  silver: '#DAD7D0',
} as const;

export type ColorName = keyof typeof COLORS;

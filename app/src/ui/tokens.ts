import { fontFamily, strongFont } from './fontFamily';

export const lightColors = {
  background: '#FAF6EF',
  card: '#FFFFFF',
  line: '#E8E0D2',
  /** The boundary of an input, which needs a contrast of 3:1. */
  outline: '#8F8575',
  text: '#211D18',
  muted: '#6B6257',
  action: '#1F5C45',
  onAction: '#FFFFFF',
  actionQuiet: '#E6EFE9',
  /** Streaks and stars. */
  accent: '#B4491A',
  onAccent: '#FFFFFF',
  accentQuiet: '#FBECE2',
  danger: '#A8261C',
  dangerQuiet: '#FAE7E4',
  scrim: 'rgba(22, 20, 15, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#16140F',
  card: '#211E18',
  line: '#353026',
  outline: '#787061',
  text: '#F1EADD',
  muted: '#A89E8F',
  action: '#7FC8A6',
  onAction: '#10231A',
  actionQuiet: '#20332A',
  accent: '#F0935F',
  onAccent: '#2A1407',
  accentQuiet: '#3A2518',
  danger: '#F59A8F',
  dangerQuiet: '#3D201C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** An earned badge looks the same in both themes. */
export const medalColors = { disc: '#1F5C45', ring: '#D9A441', glyph: '#F6DFA4' } as const;

/** The year in review is a picture, so it also looks the same in both themes. */
export const posterColors = {
  paper: '#F3E9D7',
  ink: '#173F31',
  accent: '#A03F14',
  shelf: '#D9A441',
  label: '#BCD8C9',
  line: '#35604F',
} as const;

/** A 4-point grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const layout = {
  touchTarget: 44,
  contentMaxWidth: 680,
  dialogMaxWidth: 480,
  /** From this window width on, tabs are a side rail and sheets are centred dialogs. */
  wideBreakpoint: 840,
  tabBarHeight: 60,
  sideRailWidth: 224,
  /** Keeps a toast or a celebration above the tab bar or a screen's footer. */
  toastBottomOffset: 88,
} as const;

/** Each weight is a family of its own, so styles spread `strongFont` and never set `fontWeight`. */
export { fontFamily, strongFont };

export const typography = {
  display: { ...strongFont.serif, fontSize: 28, lineHeight: 36 },
  title: { ...strongFont.serif, fontSize: 21, lineHeight: 28 },
  heading: { ...strongFont.serif, fontSize: 17, lineHeight: 24 },
  /** Words that a reader or an editor wrote. */
  prose: { fontFamily: fontFamily.serif, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamily.sans, fontSize: 15, lineHeight: 22 },
  label: { ...strongFont.sans, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...strongFont.sans, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamily.sans,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof typography;

/** The foreground and background that tags and banners use for each tone. */
export const toneColors = {
  neutral: { foreground: 'text', background: 'line' },
  action: { foreground: 'action', background: 'actionQuiet' },
  accent: { foreground: 'accent', background: 'accentQuiet' },
  danger: { foreground: 'danger', background: 'dangerQuiet' },
} as const;
export type Tone = keyof typeof toneColors;

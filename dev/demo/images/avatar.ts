import { COLORS, type ColorName } from './palette';

const SKIN_TONES = { light: '#F3D2B8', medium: '#D29E73', dark: '#8C5A3B' };

/** Drawn behind the face. */
const HAIR_SHAPES = {
  short: '<circle cx="50" cy="41" r="22"/>',
  long: '<rect x="25" y="18" width="50" height="62" rx="25"/>',
  bun: '<circle cx="50" cy="42" r="22"/><circle cx="50" cy="17" r="9"/>',
  round: '<circle cx="50" cy="38" r="28"/>',
};

const GLASSES = `<g fill="none" stroke="${COLORS.ink}" stroke-width="1.4">
  <circle cx="42" cy="48" r="6"/><circle cx="58" cy="48" r="6"/><path d="M48 48h4"/></g>`;

export interface AvatarStyle {
  skin: keyof typeof SKIN_TONES;
  hair: [shape: keyof typeof HAIR_SHAPES, color: ColorName];
  colors: [background: ColorName, book: ColorName];
  hasGlasses?: true;
}

/** Returns an SVG document of a face behind an open book. */
export function drawAvatar({ skin, hair, colors, hasGlasses }: AvatarStyle): string {
  const [hairShape, hairColor] = hair;
  const [backgroundColor, bookColor] = colors;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${COLORS[backgroundColor]}"/>
    <g fill="${COLORS[hairColor]}">${HAIR_SHAPES[hairShape]}</g>
    <g fill="${SKIN_TONES[skin]}">
      <ellipse cx="50" cy="48" rx="19" ry="21"/><rect x="43" y="62" width="14" height="20"/>
    </g>
    <path d="M30 44Q28 24 50 24T70 44Q62 39 57 32Q46 41 30 44" fill="${COLORS[hairColor]}"/>
    <g fill="${COLORS.ink}"><circle cx="42" cy="48" r="1.9"/><circle cx="58" cy="48" r="1.9"/></g>
    <path d="M45 58q5 4 10 0" fill="none" stroke="${COLORS.ink}" stroke-width="1.5" stroke-linecap="round"/>
    ${hasGlasses ? GLASSES : ''}
    <path d="M22 69Q40 68 50 76Q60 68 78 69V100H22Z" fill="#FFFDF7"/>
    <path d="M18 73L50 80L82 73V100H18Z" fill="${COLORS[bookColor]}"/>
    <path d="M50 80L82 73V100H50Z" opacity=".15"/>
  </svg>`;
}

import { useEffect } from 'react';
import { FONT_FILES } from './fontFiles';

/** expo-font declares no weight, so the browser would embolden the semibold fonts again. */
function createFontFaceRule(family: string, url: string): string {
  const weight = family.endsWith('SemiBold') ? 600 : 400;
  return `@font-face{font-family:${family};src:url("${url}");font-weight:${weight};font-display:swap}`;
}

function loadFonts(): void {
  // A style sheet and not `FontFace` objects, which html2canvas would not copy with the page.
  const style = document.createElement('style');
  style.textContent = Object.entries(FONT_FILES)
    .map(([family, asset]) => createFontFaceRule(family, String(asset)))
    .join('');
  document.head.append(style);
  document.fonts.forEach((fontFace) => void fontFace.load().catch(() => undefined));
}

/** Starts loading the bundled fonts. Until they load, or if they fail, a fallback family is used. */
export function useCanDrawText(): boolean {
  useEffect(() => loadFonts(), []);
  return true;
}

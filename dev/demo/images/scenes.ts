import { getSeededFraction } from '../random';
import { COLORS } from './palette';

// Each exported function returns an SVG document.

const { forest, sage, rust, apricot, gold, navy, sky, plum, rose, cream, walnut, ink } = COLORS;
const SPINE_COLORS = [forest, rust, navy, gold, plum, sage, apricot];

const LIGHTING = {
  dawn: { zenith: sky, horizon: cream, sun: gold, hills: sage, water: forest },
  dusk: { zenith: rose, horizon: apricot, sun: cream, hills: rust, water: plum },
  night: { zenith: '#16233A', horizon: '#4F7194', sun: cream, hills: sky, water: navy },
};
type TimeOfDay = keyof typeof LIGHTING;

function createDocument(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 300 200">${content}</svg>`;
}

function drawLandscape(timeOfDay: TimeOfDay): string {
  const { zenith, horizon, sun, hills, water } = LIGHTING[timeOfDay];
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${zenith}"/><stop offset=".65" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="300" height="200" fill="url(#sky)"/>
    <circle cx="205" cy="66" r="20" fill="${sun}"/>
    <path d="M0 95L45 58L82 92L112 74L178 126L250 96L300 112V130H0Z" fill="${hills}" opacity=".5"/>
    <path d="M0 112L32 92L70 114L96 104L150 130H0ZM225 130L275 104L300 116V130Z" fill="${hills}"/>
    <rect y="128" width="300" height="72" fill="${water}"/>
    <path d="M185 137h40M192 146h26M198 155h14M40 160h28M58 174h20" stroke="${sun}"
      stroke-width="2" stroke-linecap="round" opacity=".55"/>
    <path d="M141 108v40h-23ZM144 118l15 30h-15Z" fill="${cream}"/>
    <path d="M116 151h46l-8 8h-31Z" fill="${ink}"/>`;
}

function drawSpine(x: number, bottom: number, height: number, colorIndex: number): string {
  const color = SPINE_COLORS[colorIndex % SPINE_COLORS.length];
  return `<g transform="translate(${x} ${bottom - height})">
    <rect width="14" height="${height}" rx="1.5" fill="${color}"/>
    <path d="M0 7h14M0 ${height - 7}h14" stroke="${cream}" opacity=".7"/>
    <rect x="5" y="15" width="4" height="${height * 0.35}" rx="1" fill="${cream}" opacity=".8"/>
  </g>`;
}

function drawShelf(bottom: number): string {
  const spines = Array.from({ length: 18 }, (_, index) => {
    const height = 54 + 22 * getSeededFraction(bottom, index);
    return drawSpine(15 + index * 15, bottom, height, bottom + index * 3);
  });
  return `${spines.join('')}<rect y="${bottom}" width="300" height="7" fill="${walnut}"/>`;
}

export function drawSea(timeOfDay: TimeOfDay): string {
  return createDocument(drawLandscape(timeOfDay));
}

export function drawBookcase(): string {
  const wall = `<rect width="300" height="200" fill="${cream}"/>`;
  return createDocument(wall + drawShelf(92) + drawShelf(186));
}

export function drawWindowsill(timeOfDay: TimeOfDay): string {
  const stackedBooks = [92, 82, 86, 70].map((length, index) =>
    drawSpine(index * 15, 46 + length / 2, length, index),
  );
  return createDocument(`<rect width="300" height="200" fill="${cream}"/>
    <g transform="translate(66 12) scale(.7)">${drawLandscape(timeOfDay)}</g>
    <path d="M66 12h210v140H66ZM136 12v140" fill="none" stroke="#FFFDF7" stroke-width="5"/>
    <rect y="168" width="300" height="32" fill="${walnut}"/>
    <g transform="translate(22 168) rotate(-90)">${stackedBooks.join('')}</g>
    <circle cx="240" cy="151" r="8" fill="none" stroke="${gold}" stroke-width="4"/>
    <path d="M208 136h31v24q0 8-8 8h-15q-8 0-8-8Z" fill="${gold}"/>
    <path d="M218 131q-5-6 0-11t0-11M229 131q-5-6 0-11t0-11" fill="none" stroke="#FFFDF7"
      stroke-width="1.8" stroke-linecap="round" opacity=".8"/>`);
}

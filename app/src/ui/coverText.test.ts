import { fitFontSize, getCoverTitle, getSurname } from './coverText';

const BOUNDS = { width: 84, maxLines: 4, minFontSize: 7.5, maxFontSize: 15 };

describe('fitFontSize', () => {
  test.each(['It', 'The Time Machine', '色彩を持たない多崎つくる'])(
    'keeps the maximum size for %s',
    (title) => {
      expect(fitFontSize(title, BOUNDS)).toBe(BOUNDS.maxFontSize);
    },
  );

  test('reduces the size for a word that is wider than a line', () => {
    expect(fitFontSize('Metamorphosis', BOUNDS)).toBeLessThan(11);
  });

  test('stops at the minimum size', () => {
    expect(fitFontSize('word '.repeat(100), BOUNDS)).toBe(BOUNDS.minFontSize);
  });
});

test.each([
  ['Sapiens: A Brief History of Humankind', 'Sapiens'],
  ['2001: A Space Odyssey', '2001: A Space Odyssey'],
])('getCoverTitle("%s") is "%s"', (title, expected) => {
  expect(getCoverTitle(title)).toBe(expected);
});

test.each([
  ['H. G. Wells', 'Wells'],
  ['Kurt Vonnegut Jr.', 'Vonnegut'],
  ['Ursula K. Le Guin', 'Le Guin'],
  ['Dale Carnegie', 'Carnegie'],
  ['한강', '한강'],
])('getSurname("%s") is "%s"', (author, expected) => {
  expect(getSurname(author)).toBe(expected);
});

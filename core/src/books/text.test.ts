import { foldText, toSeriesKey, toTextKey } from './text';

test.each([
  ['Nesbø, Stanisław & Straße', 'nesbo stanislaw and strasse'],
  ['Ender’s  Game!', 'enders game'],
  ['İSTANBUL Kırmızı', 'istanbul kirmizi'],
  ['ＡＫＩＲＡ', 'akira'],
  ['채식주의자'.normalize('NFD'), '채식주의자'],
  ['ガラス', 'ガラス'],
  ['गोदान', 'गोदान'],
])('foldText(%s) is %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('a text key ignores the spacing of initials', () => {
  expect(toTextKey('J. K. Rowling')).toBe(toTextKey('JK Rowling'));
});

test('titles with no letters have different keys', () => {
  expect(toTextKey('?')).not.toBe(toTextKey('!'));
});

test('a series key ignores the article and a generic ending', () => {
  expect(toSeriesKey('The Dune Chronicles')).toBe(toSeriesKey('Dune'));
});

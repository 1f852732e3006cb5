import { parseIsbn, toIsbn10 } from './isbn';

test.each([
  '9780306406157',
  '978-0-306-40615-7',
  '978 0 306 40615 7',
  '978‑0‑306‑40615‑7',
  '0306406152',
  'isbn:0306406152',
  ' ISBN-13: 9780306406157',
  '\u200e９７８０３０６４０６１５７',
])('parseIsbn accepts %j', (text) => {
  expect(parseIsbn(text)).toBe('9780306406157');
});

test.each(['', '1984', '9780306406158', '0306406153', '4006381333931', 'B00ICN066A', '9.78E+12'])(
  'parseIsbn rejects %j',
  (text) => {
    expect(parseIsbn(text)).toBeNull();
  },
);

test.each([
  ['9780306406157', '0306406152'],
  ['9789953372563', '995337256X'],
  ['9791038704022', null],
])('toIsbn10(%s) is %s', (isbn13, expected) => {
  expect(toIsbn10(isbn13)).toBe(expected);
});

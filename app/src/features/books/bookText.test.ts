import { formatShortTitle, formatSubject } from './bookText';

test.each([
  ['victorian britain', 'Victorian Britain'],
  ['the second world war', 'The Second World War'],
  ['coming of age', 'Coming of Age'],
  ["children's books", "Children's Books"],
  ['non-fiction', 'Non-Fiction'],
  ['world war ii', 'World War II'],
  ['new york (n.y.)', 'New York (N.Y.)'],
  ['NASA history', 'NASA History'],
  ['한국 소설', '한국 소설'],
])('formatSubject(%j) is %j', (subject, expected) => {
  expect(formatSubject(subject)).toBe(expected);
});

test.each([
  ['Sapiens: A Brief History of Humankind', 'Sapiens'],
  ['The Strange Case of Dr Jekyll and Mr Hyde', 'The Strange Case of Dr Jekyll…'],
])('formatShortTitle(%j) is %j', (title, expected) => {
  expect(formatShortTitle(title)).toBe(expected);
});

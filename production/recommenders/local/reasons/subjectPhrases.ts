import { findGenrePhrase } from './genres';

/** Subjects that are too broad to explain a suggestion. */
const VAGUE_SUBJECT_PATTERN =
  /^((non.?)?fiction|general|literature|novels?|reference|contemporary|\d+\w\w century)$/;

/** Topics that cannot follow "about" as they are. */
const TOPIC_PHRASES = new Map([
  ['african american', 'African American life'],
  ['arabic', 'the Arabic-speaking world'],
  ['arthurian', 'Arthurian legend'],
  ['books and writing', 'the world of books'],
  ['christian', 'Christian faith'],
  ['holocaust', 'the Holocaust'],
  ['jewish', 'Jewish life'],
  ['lgbt', 'LGBT lives'],
  ['medieval', 'the Middle Ages'],
  ['middle east', 'the Middle East'],
  ['military', 'military life'],
  ['native american', 'Native American life'],
  ['paranormal', 'the supernatural'],
  ['regency', 'the Regency'],
  ['scandinavian', 'Scandinavia'],
  ['southern', 'the American South'],
  ['supernatural', 'the supernatural'],
  ['victorian', 'the Victorian age'],
  ['western', 'the American West'],
  ['wwii', 'the Second World War'],
]);

const PROPER_NAME_PATTERN = new RegExp(
  `\\b(${[
    '(latin )?american?( south| west)?|african?|asian?|australian?|european|europe|indian?|russian?',
    'britain|british|england|english|ireland|irish|scotland|london|new york|canada|nordic',
    'china|chinese|france|french|germany?|italy|italian|japan|japanese|korean?|spain|spanish',
    '(first|second) world war|cold war|holocaust|middle (ages|east)|regency|victorian',
    'buddhism|christianity|islam|judaism',
  ].join('|')})\\b`,
  'g',
);

export function isGenre(subject: string): boolean {
  return !VAGUE_SUBJECT_PATTERN.test(subject) && findGenrePhrase(subject) !== undefined;
}

export function isTopic(subject: string): boolean {
  return !VAGUE_SUBJECT_PATTERN.test(subject) && findGenrePhrase(subject) === undefined;
}

/** Returns a lower-case subject as it is written inside a sentence. */
export function toSubjectPhrase(subject: string): string {
  const phrase = findGenrePhrase(subject) ?? TOPIC_PHRASES.get(subject) ?? subject;
  return phrase.replace(PROPER_NAME_PATTERN, (name) =>
    name.replace(/\b\w/g, (letter) => letter.toUpperCase()),
  );
}

/** Subjects that are too broad to explain a suggestion. */
const VAGUE_SUBJECT_PATTERN = /^(fiction|general|literature|novels?|reference|contemporary)$/;

/** Subjects that do not read as a noun phrase. */
const PHRASES = new Map([
  ['african american', 'African American life'],
  ['arabic', 'Arabic writing'],
  ['arthurian', 'Arthurian legend'],
  ['books and writing', 'the literary life'],
  ['childrens', 'children’s books'],
  ['christian', 'Christian faith'],
  ['classics', 'the classics'],
  ['detective', 'detective work'],
  ['gothic', 'the Gothic'],
  ['holocaust', 'the Holocaust'],
  ['jewish', 'Jewish life'],
  ['legal thriller', 'legal thrillers'],
  ['lgbt', 'LGBT lives'],
  ['medieval', 'the Middle Ages'],
  ['middle east', 'the Middle East'],
  ['middle grade', 'middle-grade reading'],
  ['military', 'military life'],
  ['native american', 'Native American life'],
  ['paranormal', 'the paranormal'],
  ['post apocalyptic', 'life after the apocalypse'],
  ['psychological thriller', 'psychological thrillers'],
  ['regency', 'the Regency'],
  ['scandinavian', 'Scandinavia'],
  ['southern', 'the American South'],
  ['supernatural', 'the supernatural'],
  ['thriller', 'thrillers'],
  ['victorian', 'the Victorian age'],
  ['western', 'the American West'],
  ['womens fiction', 'women’s fiction'],
  ['wwii', 'the Second World War'],
  ['young adult', 'young adult reading'],
]);

const CENTURY_PATTERN = /^\d+\w\w century$/;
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

export function isSpecificSubject(subject: string): boolean {
  return !VAGUE_SUBJECT_PATTERN.test(subject);
}

/** Returns a lower-case subject as it is written inside a sentence. */
export function toSubjectPhrase(subject: string): string {
  if (CENTURY_PATTERN.test(subject)) return `the ${subject}`;
  return (
    PHRASES.get(subject) ??
    subject.replace(PROPER_NAME_PATTERN, (name) =>
      name.replace(/\b\w/g, (letter) => letter.toUpperCase()),
    )
  );
}

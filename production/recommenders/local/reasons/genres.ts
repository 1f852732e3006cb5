/** Subjects that name a kind of book, with the words for one such book. Other subjects are topics. */
const GENRE_PHRASES = new Map([
  ['adventure', 'an adventure'],
  ['alternate history', 'an alternate history'],
  ['biography', 'a life story'],
  ['chick lit', 'a work of women’s fiction'],
  ["children's books", 'a children’s book'],
  ['childrens', 'a children’s book'],
  ['classics', 'a classic'],
  ['comedy', 'a funny book'],
  ['comics', 'a comic'],
  ['coming of age', 'a coming-of-age story'],
  ['contemporary fiction', 'a contemporary story'],
  ['cookbooks', 'a cookbook'],
  ['crime', 'a crime story'],
  ['cyberpunk', 'a cyberpunk story'],
  ['detective', 'a detective story'],
  ['detectives', 'a detective story'],
  ['dystopia', 'a dystopia'],
  ['erotica', 'an erotic story'],
  ['essays', 'a book of essays'],
  ['family sagas', 'a family saga'],
  ['gothic', 'a Gothic tale'],
  ['graphic novels', 'a graphic novel'],
  ['historical fiction', 'a historical story'],
  ['history', 'a work of history'],
  ['horror', 'a horror story'],
  ['humor', 'a funny book'],
  ['juvenile fiction', 'a children’s book'],
  ['magical realism', 'a magical realist story'],
  ['manga', 'a manga'],
  ['memoir', 'a memoir'],
  ['middle grade', 'a middle-grade book'],
  ['modernism', 'a modernist work'],
  ['new adult', 'a new adult story'],
  ['noir', 'a noir'],
  ['picture books', 'a picture book'],
  ['plays', 'a play'],
  ['poetry', 'a work of poetry'],
  ['popular science', 'a popular science book'],
  ['post apocalyptic', 'a post-apocalyptic story'],
  ['psychological suspense', 'a psychological thriller'],
  ['realistic fiction', 'a true-to-life story'],
  ['retellings', 'a retelling'],
  ['romantic suspense', 'a romantic thriller'],
  ['science fiction', 'a science fiction story'],
  ['self help', 'a self-help book'],
  ['short stories', 'a book of short fiction'],
  ['steampunk', 'a steampunk story'],
  ['suspense', 'a suspense story'],
  ['thrillers', 'a thriller'],
  ['true crime', 'a true crime story'],
  ['whodunits', 'a whodunit'],
  ['womens fiction', 'a work of women’s fiction'],
  ['young adult', 'a young adult book'],
]);

const COUNTABLE_GENRE_PATTERN =
  /\b(comedy|drama|fantasy|mystery|romance|satire|space opera|thriller|tragedy)$/;
const UNCOUNTABLE_GENRE_PATTERN = / (fiction|literature)$/;

/** Subgenres whose names do not end in their parent's. */
const SUBGENRES = new Map([
  ['mystery', ['detective', 'detectives', 'noir', 'psychological thriller', 'whodunits']],
  ['science fiction', ['cyberpunk', 'dystopia', 'post apocalyptic', 'space opera']],
]);

export function isSubgenre(genre: string, parentGenre: string): boolean {
  return genre.endsWith(` ${parentGenre}`) || Boolean(SUBGENRES.get(parentGenre)?.includes(genre));
}

/** Returns "an epic fantasy" for "epic fantasy", and undefined if `subject` is a topic. */
export function findGenrePhrase(subject: string): string | undefined {
  if (GENRE_PHRASES.has(subject)) return GENRE_PHRASES.get(subject);
  if (UNCOUNTABLE_GENRE_PATTERN.test(subject)) return `a work of ${subject}`;
  if (!COUNTABLE_GENRE_PATTERN.test(subject)) return undefined;
  return `${/^[aeiou]/.test(subject) ? 'an' : 'a'} ${subject}`;
}

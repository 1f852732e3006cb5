import { MAX_SUBJECTS } from '@reading-habit/core/books/rules';
import { toTextKey } from '@reading-habit/core/books/text';

const MAX_SUBJECT_LENGTH = 50;

/** Machine tags, such as "nyt:hardcover-fiction=2012-05-06" and "award:hugo_award=1966". */
const MACHINE_TAG_PATTERN = /^\w+:\S|=/;
/** Splits "France -- History", "Fiction / Fantasy", "Fiction, romance" and "Film - General". */
const SEGMENT_SEPARATOR_PATTERN = /--| - |[/,;:]/;
/** A person with their dates, such as "Mann, Thomas, 1875-1955". */
const PERSON_HEADING_PATTERN = /^([^,\d]+), (\p{Lu}[^,\d]*?)[,\s-]+\d{4}-/u;
/** Lending and shelving notes, and subdivisions that mean nothing on their own. */
const NOISE_PATTERN =
  /^(general|other|etc|accessible book|protected daisy|in library|lending library|overdrive|internet archive wishlist|open library staff picks|open syllabus project|large (type|print) books|long now manual for civilization|new york times \w+|reading level.*|translations (into|from) .*|.* (for|of|in))$/;

/** Library records end a field with a full stop. After a short word it marks an abbreviation. */
const TERMINAL_STOP_PATTERN = /(?<=\p{L}{4})\.$/u;
const INVERTED_NAME_PATTERN =
  /^([^\s,]+), (?!(?:jr|sr|inc|ltd|llc|ph\.?d|m\.?d|i{2,3})\b)([\p{L}\p{M}. '-]+)$/iu;

/** Open Library's descriptions end with link lists and source notes, in Markdown. */
const DESCRIPTION_FOOTER_PATTERN = /(\n\s*-{4,}|\(\[source\]|\n\s*\[\d+\]:).*$/is;
const MARKDOWN_LINK_PATTERN = /\[([^[\]]+)\](\([^()]*\)|\[\d+\])/g;

function splitSubject(heading: string): string[] {
  if (MACHINE_TAG_PATTERN.test(heading)) return [];
  const [, surname, givenName] = PERSON_HEADING_PATTERN.exec(heading) ?? [];
  const isPerson = surname && !surname.includes('--');
  return (isPerson ? `${givenName} ${surname}` : heading)
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map((segment) =>
      segment
        .replace(/[\s_]+/g, ' ')
        .trim()
        .replace(/\.$/, ''),
    )
    .filter(
      (subject) =>
        /\p{L}{3}|[^\p{ASCII}\P{L}]/u.test(subject) &&
        subject.length <= MAX_SUBJECT_LENGTH &&
        !NOISE_PATTERN.test(subject),
    );
}

/** Splits library headings into distinct lowercase subjects, the most often named first. */
export function cleanSubjects(headings: string[]): string[] {
  const tallies = new Map<string, { subject: string; count: number }>();
  for (const subject of headings.flatMap(splitSubject)) {
    const key = toTextKey(subject);
    const tally = tallies.get(key) ?? { subject, count: 0 };
    // Most novels' headings repeat "fiction", which says least about them.
    if (subject !== 'fiction') tally.count++;
    tallies.set(key, tally);
  }
  return [...tallies.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_SUBJECTS)
    .map(({ subject }) => subject);
}

export function removeTerminalStop(text: string): string {
  return text.replace(TERMINAL_STOP_PATTERN, '');
}

/** Returns "Oktay Akbal" for "Akbal, Oktay.", so that the name matches other sources. */
export function cleanAuthorName(name: string): string {
  return removeTerminalStop(name).replace(INVERTED_NAME_PATTERN, '$2 $1');
}

export function cleanDescription(markdown: string): string {
  return markdown
    .replaceAll('\r', '')
    .replace(DESCRIPTION_FOOTER_PATTERN, '')
    .replace(MARKDOWN_LINK_PATTERN, '$1')
    .trim();
}

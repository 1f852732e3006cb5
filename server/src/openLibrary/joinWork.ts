import { MAX_OTHER_ISBNS, MAX_OTHER_TITLES } from '@reading-habit/core/books/rules';
import { toTextKey } from '@reading-habit/core/books/text';
import type { CatalogueRecordInput } from '../catalogue/record';
import type { Edition, Work } from './documents';
import type { StagedWork } from './StagingDatabase';
import { cleanAuthorName, cleanDescription, cleanSubjects, removeTerminalStop } from './text';

export interface JoinOptions {
  /** Editions in these languages supply the title, ISBN and cover. */
  preferredLanguages: string[];
  listAuthorNames(authorIds: string[]): string[];
  isSeries(name: string): boolean;
}

function findField<Name extends keyof Work>(documents: Work[], name: Name): Work[Name] | undefined {
  return documents.find((document) => document[name] !== null)?.[name];
}

function getMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

function listOtherTitles(mainTitle: string, documents: Work[]): string[] {
  const titles = documents.flatMap(({ title }) => title ?? []).map(removeTerminalStop);
  const titlesByKey = new Map(titles.map((title) => [toTextKey(title), title]));
  titlesByKey.delete(toTextKey(mainTitle));
  return [...titlesByKey.values()].slice(0, MAX_OTHER_TITLES);
}

/** True if the work's title occurs only on editions in other languages than the preferred ones. */
function hasForeignTitle(
  work: Work,
  preferredEditions: Edition[],
  otherEditions: Edition[],
): boolean {
  const titleKey = toTextKey(work.title ?? '');
  const hasWorkTitle = ({ title }: Edition): boolean => toTextKey(title ?? '') === titleKey;
  return (
    preferredEditions.length > 0 &&
    !preferredEditions.some(hasWorkTitle) &&
    otherEditions.some((edition) => edition.languages.length > 0 && hasWorkTitle(edition))
  );
}

/** Returns one book for a work and its editions, or null if none names a title or a known author. */
export function joinWork(
  stagedWork: StagedWork,
  { preferredLanguages, listAuthorNames, isSeries }: JoinOptions,
): CatalogueRecordInput | null {
  const { id, work, readerCount } = stagedWork;
  const isPreferred = (edition: Edition): boolean =>
    edition.languages.some((code) => preferredLanguages.includes(code));
  const preferredEditions = stagedWork.editions.filter(isPreferred);
  const otherEditions = stagedWork.editions.filter((edition) => !isPreferred(edition));
  const editions = [...preferredEditions, ...otherEditions];
  const documents = work ? [work, ...editions] : editions;
  const isTranslated = work && hasForeignTitle(work, preferredEditions, otherEditions);
  const displayedDocuments = isTranslated ? editions : documents;

  const title = findField(displayedDocuments, 'title');
  const authoredDocument = documents.find(({ authorIds }) => listAuthorNames(authorIds).length > 0);
  if (!title || !authoredDocument) return null;

  const [isbn13, ...otherIsbns] = new Set(editions.flatMap((edition) => edition.isbns));
  const years = documents.flatMap((document) => document.year ?? []);
  const coverId = findField(displayedDocuments, 'coverId');
  return {
    id,
    title: removeTerminalStop(title),
    otherTitles: listOtherTitles(title, documents),
    authors: listAuthorNames(authoredDocument.authorIds).map(cleanAuthorName),
    publishedYear: years.length > 0 ? Math.min(...years) : null,
    pageCount: getMedian(editions.flatMap((edition) => edition.pageCount ?? [])),
    isbn13,
    otherIsbns: otherIsbns.slice(0, MAX_OTHER_ISBNS),
    description: cleanDescription(findField(documents, 'description') ?? ''),
    subjects: cleanSubjects(documents.flatMap((document) => document.subjects)),
    series: editions.find(({ series }) => series && isSeries(series.name))?.series,
    // Fetched only when Open Library is the configured cover service.
    coverUrl: coverId ? `https://covers.openlibrary.org/b/id/${coverId}-L.jpg?default=false` : null,
    popularity: readerCount,
  };
}

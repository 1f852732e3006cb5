import type { Book } from '@reading-habit/core/books/contract';
import { createSubjectIndex } from '../terms';
import { collectSubjectFacts } from './facts';

function collectFacts(source: Partial<Book>, book = source) {
  const createBook = (fields: Partial<Book>) =>
    ({ title: 'Moth', description: null, ...fields }) as Book;
  return collectSubjectFacts(createBook(source), createBook(book), createSubjectIndex(0));
}

test.each([
  [['classics', 'historical fiction'], 'a classic'],
  [['historical fiction', 'classics'], 'a historical story'],
  [['fiction', 'classics', 'poetry'], 'a classic'],
  [['non fiction', 'historical fiction', 'memoir'], 'a memoir'],
  [['science fiction', 'fantasy', 'space opera'], 'a space opera'],
  [['fantasy', 'adventure', 'epic fantasy'], 'an epic fantasy'],
])('books with the subjects %j are each %s', (subjects, expectedGenre) => {
  expect(collectFacts({ subjects }).sharedGenre).toBe(expectedGenre);
});

test.each([
  [['social class', 'classics'], ['social class']],
  [['russian literature', 'russia', 'guilt'], ['guilt']],
  [['supernatural', 'paranormal'], ['the supernatural']],
  [['memoir', 'history'], []],
])('books with the subjects %j share the topics %j', (subjects, expectedTopics) => {
  expect(collectFacts({ subjects }).sharedTopics).toEqual(expectedTopics);
});

test("a topic in the source's title is not new in the suggested book", () => {
  const source = { title: 'Murder at Sea', subjects: ['mystery'] };
  const book = { description: 'One murder hides another murder.', subjects: ['mystery'] };

  expect(collectFacts(source, book).ownTopics).toEqual([]);
});

import * as v from 'valibot';
import { addTags, createReadDatesSchema, suggestReviewRating } from './rules';
import { createRead } from './testReads';

test.each([
  [null, null, undefined],
  ['2027-03-10', '2027-03-10', undefined],
  ['2027-03-02', '2027-03-01', 'That’s before you started'],
  [null, '2027-03-11', 'That date hasn’t come yet'],
  ['0027-03-01', null, 'Check the year'],
])('a read from %s to %s has the error %s', (startedAt, finishedAt, expectedMessage) => {
  const { issues } = v.safeParse(createReadDatesSchema('2027-03-10'), { startedAt, finishedAt });

  expect(issues?.[0].message).toBe(expectedMessage);
});

test('typed tags are split, trimmed and added once', () => {
  expect(addTags(['C'], ' c++, ,c, New,new', [])).toEqual(['C', 'c++', 'New']);
});

test('a typed tag takes the spelling that the log already uses', () => {
  expect(addTags([], 'cafe', ['Café'])).toEqual(['Café']);
});

test.each([
  [[3.5, 2], 4],
  [[null, 0.5], 1],
  [[null], null],
])('the private ratings %j suggest a review rating of %s', (ratings, expectedRating) => {
  const entries = ratings.map((rating) => createRead({ rating }).entry);

  expect(suggestReviewRating(entries)).toBe(expectedRating);
});

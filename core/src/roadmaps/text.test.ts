import fc from 'fast-check';
import * as v from 'valibot';
import { roadmapEndpoints } from './contract';
import { sanitizeReason, truncateText } from './text';

test.each([
  ['  One\nline,\t\tonly. ', 'One line, only.'],
  ['A <b>bold</b> start.', 'A bold start.'],
  ['Buy it at https://example.test/offer now', 'Buy it at now'],
  ['Null\0byte and\u202eoverride', 'Null byte and override'],
  ['Shows why 1 < 2 and 3 > 2.', 'Shows why 1 < 2 and 3 > 2.'],
  [' \n ', null],
])('reason %j is sanitized to %j', (rawReason, expectedReason) => {
  expect(sanitizeReason(rawReason)).toBe(expectedReason);
});

test('truncation never splits an emoji', () => {
  expect(truncateText('👩‍👩‍👧'.repeat(4), 3)).toBe('👩‍👩‍👧👩‍👩‍👧…');
});

test('every sanitized reason is valid in a saved roadmap', () => {
  const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\ud83d', '\u20dd'));
  const property = fc.property(fragment, fc.nat(5000), (text, repeatCount) => {
    const steps = [{ bookId: 'emma', reason: sanitizeReason(text.repeat(repeatCount)) }];
    expect(v.is(roadmapEndpoints.createRoadmap.input, { title: 'Path', steps })).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

import fc from 'fast-check';
import { isWithinOneEdit, listSingleEdits } from './typos';

test('isWithinOneEdit accepts exactly a word and its single edits', () => {
  const wordArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'c'),
    minLength: 1,
    maxLength: 4,
  });

  fc.assert(
    fc.property(wordArbitrary, wordArbitrary, (first, second) => {
      expect(isWithinOneEdit(first, second)).toBe(
        [first, ...listSingleEdits(first)].includes(second),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

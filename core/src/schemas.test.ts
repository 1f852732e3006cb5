import * as v from 'valibot';
import { createTextSchema } from './schemas';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const schema = createTextSchema(1, 100);

test('an emoji sequence counts as one character', () => {
  expect(v.is(schema, FAMILY_EMOJI.repeat(100))).toBe(true);
  expect(v.is(schema, FAMILY_EMOJI.repeat(101))).toBe(false);
});

test('one character with thousands of combining marks exceeds the byte limit', () => {
  expect(v.is(schema, 'e' + '\u0301'.repeat(5000))).toBe(false);
});

test('text is trimmed before it is counted', () => {
  expect(v.is(schema, ' \n ')).toBe(false);
});

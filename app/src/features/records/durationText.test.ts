import * as v from 'valibot';
import { durationTextSchema, joinDurationText } from './durationText';

test.each([
  ['', '', null],
  ['2', '', 120],
  ['', '05', 5],
  ['12', '34', 754],
])('%j hours and %j minutes is %s', (hours, minutes, expectedMinutes) => {
  expect(v.parse(durationTextSchema, joinDurationText(hours, minutes))).toBe(expectedMinutes);
});

test.each([
  ['1', '60'],
  ['1.5', ''],
  ['-1', '0'],
  ['1000', '0'],
])('%j hours and %j minutes is invalid', (hours, minutes) => {
  expect(v.is(durationTextSchema, joinDurationText(hours, minutes))).toBe(false);
});

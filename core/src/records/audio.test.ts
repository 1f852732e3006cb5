import { getAudioLengthFields, getFormatFields, getPositionFields } from './audio';
import { createRead } from './testReads';

const { entry: audiobook } = createRead({
  format: 'audiobook',
  audioLengthMinutes: 600,
  audioPositionMinutes: 95,
  percent: 15,
});

test.each([
  [150, 25, 75],
  [599, 99, 297],
  [700, 100, 300],
])('minute %i of 600 is %i percent and page %i', (audioMinutes, percent, currentPage) => {
  expect(getPositionFields(audiobook, { audioMinutes }, 300)).toEqual({
    audioPositionMinutes: audioMinutes,
    percent,
    currentPage,
  });
});

test("a percent moves an audiobook's position", () => {
  expect(getPositionFields(audiobook, { percent: 50 }, 300).audioPositionMinutes).toBe(300);
});

test('a first length places the position at the percent read on paper', () => {
  const { entry } = createRead({ format: 'audiobook', currentPage: 151, percent: 50 });

  expect(getAudioLengthFields(entry, 600, 300)).toEqual({
    audioLengthMinutes: 600,
    audioPositionMinutes: 300,
  });
});

test('a corrected length keeps the position', () => {
  expect(getAudioLengthFields(audiobook, 190, 300)).toMatchObject({
    audioPositionMinutes: 95,
    percent: 50,
  });
});

test('switching format and back keeps the exact position', () => {
  expect(getFormatFields({ ...audiobook, format: 'paper' }, 'audiobook')).toEqual({
    format: 'audiobook',
  });
});

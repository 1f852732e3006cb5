import { parseRecord } from './record';

test('line breaks and tabs in a title or name become spaces', () => {
  const { record } = parseRecord({ id: 'moth', title: 'Moth\r\nLight', authors: ['Jun\tAbe'] });

  expect(record).toMatchObject({ title: 'Moth Light', authors: ['Jun Abe'] });
});

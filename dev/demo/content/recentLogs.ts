import type { DemoLog } from './logTypes';

export const RECENT_LOGS: DemoLog[] = [
  {
    handle: 'theo',
    dayCount: 40,
    challenges: [{ length: 30, daysAgo: 11 }],
    wantToRead: ['the-farthest-shore', 'kindred'],
    reads: [
      {
        bookId: 'piranesi',
        rating: 4,
        review: 'Baffled for sixty pages, then missed my stop. Twice.',
      },
      {
        bookId: 'a-wizard-of-earthsea',
        rating: 4,
        review: 'Wizard school takes two chapters. The rest is living with what you did there.',
      },
      { bookId: 'the-tombs-of-atuan', percent: 55 },
    ],
  },
  {
    handle: 'juno',
    dayCount: 45,
    reads: [
      {
        bookId: 'a-wizard-of-earthsea',
        rating: 5,
        review: 'Fifth reading. It gets shorter and deeper every time.',
      },
      { bookId: 'the-tombs-of-atuan', rating: 5 },
      { bookId: 'the-farthest-shore', rating: 4 },
      {
        bookId: 'the-left-hand-of-darkness',
        rating: 5,
        review: 'Come for the thought experiment, stay for two people and a sledge.',
      },
      { bookId: 'the-dispossessed', percent: 80 },
    ],
  },
  {
    handle: 'priya',
    dayCount: 30,
    reads: [
      {
        bookId: 'the-murder-of-roger-ackroyd',
        rating: 5,
        review: 'She plays completely fair and I am still furious.',
      },
      {
        bookId: 'rebecca',
        rating: 5,
        review: 'The best character is dead before page one and still runs the house.',
      },
      { bookId: 'the-devotion-of-suspect-x', percent: 45 },
    ],
  },
  {
    handle: 'kofi',
    dayCount: 35,
    challenges: [{ length: 90, daysAgo: 35 }],
    reads: [
      {
        bookId: 'the-left-hand-of-darkness',
        rating: 4,
        review: 'A hundred cold pages of politics, and then it quietly becomes a love story.',
      },
      {
        bookId: 'homegoing',
        rating: 5,
        review: 'Fourteen chapters, fourteen lives, and I wanted a novel about each.',
      },
      { bookId: 'half-of-a-yellow-sun', percent: 20 },
    ],
  },
  {
    handle: 'hana',
    dayCount: 30,
    reads: [
      {
        bookId: 'the-housekeeper-and-the-professor',
        rating: 5,
        review: 'I did not expect to cry about the numbers 220 and 284.',
      },
      {
        bookId: 'the-remains-of-the-day',
        rating: 5,
        review: 'Everything that matters happens just outside a closed door.',
      },
      { bookId: 'the-left-hand-of-darkness', percent: 48 },
    ],
  },
  { handle: 'lev', dayCount: 40, reads: [{ bookId: 'middlemarch', percent: 58 }] },
  {
    handle: 'wren',
    dayCount: 25,
    reads: [
      {
        bookId: 'h-is-for-hawk',
        rating: 5,
        review: 'Grief, with talons. I read the last chapter standing in a field.',
      },
      { bookId: 'the-snow-leopard', percent: 70 },
    ],
  },
  {
    handle: 'sam',
    dayCount: 32,
    challenges: [{ length: 30, daysAgo: 32 }],
    reads: [
      {
        bookId: 'the-hitchhikers-guide-to-the-galaxy',
        rating: 5,
        review: 'Nobody told me books were allowed to be this silly.',
      },
      { bookId: 'holes', rating: 5, review: 'Every single detail comes back. Even the onions.' },
      { bookId: 'mort', percent: 25 },
    ],
  },
  {
    handle: 'ines',
    dayCount: 20,
    reads: [
      {
        bookId: 'piranesi',
        rating: 5,
        review: 'Do not read the back cover. Do not read this. Just start.',
      },
      { bookId: 'gilead', percent: 65 },
    ],
  },
  {
    handle: 'otto',
    dayCount: 20,
    reads: [
      {
        bookId: 'the-spy-who-came-in-from-the-cold',
        rating: 5,
        review: 'No gadgets, bad coats, and the bleakest last page in the business.',
      },
      { bookId: 'master-and-commander', percent: 30 },
    ],
  },
];

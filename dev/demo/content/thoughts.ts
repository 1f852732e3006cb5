import type { DemoThread } from './posts';

interface DemoThought extends DemoThread {
  bookId: string;
  percent: number;
}

/** Mara is at 62% of this book, so its later thoughts are locked for her. */
const bookId = 'the-left-hand-of-darkness';

export const THOUGHTS: DemoThought[] = [
  {
    bookId,
    percent: 6,
    author: 'juno',
    hoursAgo: 480,
    likedBy: ['mara', 'hana'],
    text: 'First-timers: let the strange words wash over you. Genly does not understand them either.',
  },
  {
    bookId,
    percent: 23,
    author: 'hana',
    hoursAgo: 90,
    likedBy: ['mara', 'juno', 'kofi'],
    text: 'They perfected telling the future just to show how useless it is to have the answer to the wrong question.',
    comments: [{ author: 'juno', text: 'I think about this in every planning meeting.' }],
  },
  {
    bookId,
    percent: 41,
    author: 'mara',
    hoursAgo: 70,
    likedBy: ['juno', 'kofi'],
    text: 'Everyone in Orgoreyn is so helpful, and the rooms are so warm. I have never been more worried.',
    comments: [{ author: 'kofi', text: 'Saying nothing. Keep going.' }],
  },
  {
    bookId,
    percent: 57,
    author: 'kofi',
    hoursAgo: 600,
    likedBy: ['juno'],
    text: 'The truck. Strangers with nothing left, still putting the coldest ones in the middle.',
  },
  {
    bookId,
    percent: 68,
    author: 'juno',
    hoursAgo: 330,
    likedBy: ['kofi'],
    text: 'Only Le Guin could make working out the rations feel like a declaration.',
  },
  {
    bookId,
    percent: 94,
    author: 'kofi',
    hoursAgo: 490,
    likedBy: ['juno'],
    text: 'All that way across the Ice, for this. I had to go and stand in the garden.',
  },
  {
    bookId: 'the-tombs-of-atuan',
    percent: 40,
    author: 'theo',
    hoursAgo: 60,
    likedBy: ['mara', 'juno'],
    text: 'She has known this cave by touch for years, and it takes a thief with a light to show her it is beautiful.',
  },
];

import type { PostType } from '@reading-habit/core/posts/contract';
import { drawBookcase, drawSea, drawWindowsill } from '../images/scenes';
import type { Handle } from './readers';

interface DemoMessage {
  author: Handle;
  text: string;
  reports?: { reporter: Handle; reason: string }[];
}

/** What posts and thoughts have in common. */
export interface DemoThread extends DemoMessage {
  hoursAgo: number;
  likedBy?: Handle[];
  comments?: DemoMessage[];
}

interface DemoPost extends DemoThread {
  type: PostType;
  bookId?: string;
  isSpoiler?: true;
  /** SVG documents. */
  drawings?: string[];
}

export const POSTS: DemoPost[] = [
  {
    author: 'juno',
    hoursAgo: 1,
    type: 'recommendation',
    bookId: 'the-left-hand-of-darkness',
    text: 'Save this one for the coldest week of the year. You will want a window, a blanket, and someone to ring after the last chapter.',
    drawings: [drawWindowsill('night')],
    likedBy: ['mara', 'theo', 'kofi', 'hana', 'ines', 'wren', 'lev'],
    comments: [
      {
        author: 'mara',
        text: 'Page 189, and I have started wearing a hat indoors. Keep your phone on.',
      },
      { author: 'kofi', text: 'I rang my brother. He has not read it. He was very patient.' },
    ],
  },
  {
    author: 'sam',
    hoursAgo: 4,
    type: 'experience',
    text: 'Thirty days done. Ten minutes a night sounded too small to matter, and it turned into two whole books, which is two more than the last nine years. What next?',
    likedBy: ['mara', 'theo', 'juno', 'priya', 'kofi', 'hana', 'ines', 'otto', 'wren'],
    comments: [
      {
        author: 'otto',
        text: 'Forty years in a school library and this is still my favourite kind of news.',
      },
      {
        author: 'ines',
        text: 'All Systems Red. Short, funny, and the narrator would also rather be watching television.',
      },
      { author: 'sam', text: 'I feel seen. Reserved it.' },
    ],
  },
  {
    author: 'mara',
    hoursAgo: 9,
    type: 'experience',
    text: 'A year ago I moved my phone charger to the kitchen and put a lamp where it used to be. Twenty-three books later, I have had to put up a second shelf.',
    drawings: [drawBookcase()],
    likedBy: ['theo', 'juno', 'priya', 'hana', 'sam', 'lev'],
    comments: [
      { author: 'theo', text: 'If you could keep only one?' },
      { author: 'mara', text: 'The Remains of the Day. Ask me tomorrow and it will be Piranesi.' },
      {
        author: 'priya',
        text: 'Moving my charger tonight. If I oversleep, the ward will be in touch.',
      },
    ],
  },
  {
    author: 'lev',
    hoursAgo: 20,
    type: 'experience',
    bookId: 'middlemarch',
    text: 'Week six in Middlemarch. I came prepared to laugh at Mr Casaubon and his great unfinished book, and then remembered my folder of notes for a novel. Eliot lets nobody off.',
    likedBy: ['ines', 'hana', 'mara'],
    comments: [
      {
        author: 'ines',
        text: 'At twenty you are Dorothea. At forty, Lydgate. It is best not to ask about sixty.',
      },
      {
        author: 'deals',
        text: 'Only a fool reads 900 pages. Buy our 4-minute summary!',
        reports: [{ reporter: 'lev', reason: 'Advertising, and rude about it' }],
      },
    ],
  },
  {
    author: 'wren',
    hoursAgo: 30,
    type: 'experience',
    bookId: 'the-snow-leopard',
    text: 'First ferry out, last ferry back, one book in between. Two hundred pages and still no leopard. I am beginning to suspect that is the point.',
    drawings: [drawSea('dawn'), drawSea('dusk')],
    likedBy: ['mara', 'kofi', 'otto', 'juno'],
  },
  {
    author: 'deals',
    hoursAgo: 34,
    type: 'recommendation',
    text: 'AUTHORS! 500 five-star reviews for the price of one paperback. No reading involved. Visit reviews.example.com today!',
    reports: [
      { reporter: 'theo', reason: 'Spam' },
      { reporter: 'hana', reason: 'Selling fake reviews' },
      { reporter: 'kofi', reason: 'An advert, not a recommendation' },
    ],
  },
  {
    author: 'priya',
    hoursAgo: 50,
    type: 'review',
    bookId: 'rebecca',
    isSpoiler: true,
    text: 'He confesses to murder and all she hears is that he never loved Rebecca. Worse: I was relieved too. Du Maurier made me an accessory on my tea break.',
    likedBy: ['mara', 'ines'],
    comments: [
      {
        author: 'mara',
        text: 'I was hoping he would get away with it for a full hour before I noticed.',
      },
    ],
  },
  {
    author: 'kofi',
    hoursAgo: 70,
    type: 'review',
    bookId: 'homegoing',
    text: 'Two half-sisters: one lives upstairs in Cape Coast Castle, the other is held in the dungeon below. Every chapter hands you a descendant, makes you love them, and moves on. You end up knowing the family history that they were robbed of.',
    likedBy: ['mara', 'juno', 'ines', 'wren', 'hana'],
  },
  {
    author: 'theo',
    hoursAgo: 100,
    type: 'review',
    bookId: 'a-wizard-of-earthsea',
    text: 'I spent the whole book waiting for the big battle, and instead he calls the shadow by his own name. Sat on the platform for ten minutes afterwards.',
    likedBy: ['juno', 'mara'],
    reports: [{ reporter: 'sam', reason: 'Gives away the ending with no spoiler cover' }],
  },
  {
    author: 'hana',
    hoursAgo: 150,
    type: 'recommendation',
    bookId: 'the-housekeeper-and-the-professor',
    text: 'For anyone who needs a book in which people are simply kind: a mathematician whose memory lasts eighty minutes, his housekeeper, her son, and baseball. Translated by Stephen Snyder.',
    drawings: [drawWindowsill('dawn')],
    likedBy: ['mara', 'lev', 'sam', 'priya'],
  },
];

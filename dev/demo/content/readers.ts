import type { Role } from '@reading-habit/core/accounts/contract';
import type { AvatarStyle } from '../images/avatar';

// Every reader in this directory, and everything that they say, is fiction.

export type Handle =
  | 'mara'
  | 'ines'
  | 'otto'
  | 'theo'
  | 'juno'
  | 'priya'
  | 'kofi'
  | 'hana'
  | 'lev'
  | 'wren'
  | 'sam'
  | 'deals';

export interface DemoReader {
  handle: Handle;
  nickname: string;
  bio: string;
  role?: Role;
  avatar?: AvatarStyle;
  follows: Handle[];
}

export function getEmail(handle: Handle): string {
  return `${handle}@example.com`;
}

export const FEATURED_ACCOUNTS: { handle: Handle; description: string }[] = [
  { handle: 'mara', description: 'a reader with a year of history' },
  { handle: 'theo', description: 'her friend' },
  { handle: 'ines', description: 'an editor' },
  { handle: 'otto', description: 'a moderator with open reports' },
];

export const READERS: DemoReader[] = [
  {
    handle: 'mara',
    nickname: 'Mara Quill',
    bio: 'Went from two books a year to two a month by leaving my phone in the kitchen.',
    avatar: { skin: 'medium', hair: ['long', 'ink'], colors: ['apricot', 'forest'] },
    follows: ['theo', 'juno', 'priya', 'kofi', 'hana', 'ines', 'wren'],
  },
  {
    handle: 'ines',
    nickname: 'Ines Folio',
    role: 'editor',
    bio: 'Nineteen years behind a bookshop counter. Tell me the last thing you loved.',
    avatar: { skin: 'light', hair: ['bun', 'silver'], colors: ['plum', 'gold'], hasGlasses: true },
    follows: ['mara', 'otto', 'lev', 'kofi'],
  },
  {
    handle: 'otto',
    nickname: 'Otto Margin',
    role: 'moderator',
    bio: 'Retired school librarian. Spies, sea stories and indoor voices.',
    avatar: { skin: 'dark', hair: ['short', 'silver'], colors: ['navy', 'rust'], hasGlasses: true },
    follows: ['ines', 'mara', 'sam'],
  },
  {
    handle: 'theo',
    nickname: 'Theo Dogear',
    bio: 'Two trains a day, eleven pages a train. Yes, I fold the corners.',
    avatar: { skin: 'light', hair: ['short', 'rust'], colors: ['sky', 'navy'] },
    follows: ['mara', 'juno', 'priya', 'sam'],
  },
  {
    handle: 'juno',
    nickname: 'Juno Vellum',
    bio: 'If it opens with a map, I am in. Will lend you Le Guin unprompted.',
    avatar: { skin: 'dark', hair: ['round', 'ink'], colors: ['gold', 'plum'] },
    follows: ['mara', 'theo', 'hana', 'kofi'],
  },
  {
    handle: 'priya',
    nickname: 'Priya Serif',
    bio: 'Night-shift nurse. Forty whodunnits read, three solved.',
    avatar: { skin: 'medium', hair: ['bun', 'ink'], colors: ['rose', 'navy'] },
    follows: ['mara', 'theo', 'otto'],
  },
  {
    handle: 'kofi',
    nickname: 'Kofi Colophon',
    bio: 'Family sagas, mostly. I draw the family tree on the bookmark.',
    avatar: { skin: 'dark', hair: ['short', 'ink'], colors: ['sage', 'rust'] },
    follows: ['mara', 'ines', 'juno'],
  },
  {
    handle: 'hana',
    nickname: 'Hana Flyleaf',
    bio: 'Quiet books in translation. Always name the translator.',
    avatar: { skin: 'light', hair: ['long', 'ink'], colors: ['sky', 'rust'], hasGlasses: true },
    follows: ['mara', 'juno', 'lev'],
  },
  {
    handle: 'lev',
    nickname: 'Lev Octavo',
    bio: 'One enormous novel at a time, slowly, with tea.',
    avatar: {
      skin: 'light',
      hair: ['round', 'walnut'],
      colors: ['sage', 'navy'],
      hasGlasses: true,
    },
    follows: ['ines', 'hana', 'mara'],
  },
  {
    handle: 'wren',
    nickname: 'Wren Inkwell',
    bio: 'Nature writing, read outdoors. Most of my books have been rained on.',
    avatar: { skin: 'light', hair: ['long', 'gold'], colors: ['forest', 'apricot'] },
    follows: ['mara', 'kofi'],
  },
  {
    handle: 'sam',
    nickname: 'Sam Footnote',
    bio: 'Had not finished a book since school. Working on it.',
    avatar: { skin: 'medium', hair: ['short', 'walnut'], colors: ['rose', 'forest'] },
    follows: ['mara', 'theo', 'ines', 'otto'],
  },
  {
    handle: 'deals',
    nickname: 'BookDealz4U',
    bio: 'Five-star reviews at wholesale prices.',
    follows: [],
  },
];

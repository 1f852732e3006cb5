import type { NewCuration } from '@reading-habit/core/curations/contract';
import { drawBookcase, drawSea, drawWindowsill } from '../images/scenes';
import type { Handle } from './readers';

interface DemoCuration extends Pick<NewCuration, 'title' | 'note' | 'bookIds' | 'status'> {
  editor: Handle;
  daysAgo: number;
  /** An SVG document. */
  coverDrawing?: string;
}

export const CURATIONS: DemoCuration[] = [
  {
    editor: 'ines',
    daysAgo: 2,
    status: 'published',
    title: 'Finished by Sunday night',
    coverDrawing: drawWindowsill('dusk'),
    note: 'Nothing restarts a reading habit like reaching a last page. Six books under 200 pages, none of them slight.',
    bookIds: [
      'the-sense-of-an-ending',
      'we-have-always-lived-in-the-castle',
      'giovannis-room',
      'the-housekeeper-and-the-professor',
      'a-wizard-of-earthsea',
      'the-old-man-and-the-sea',
    ],
  },
  {
    editor: 'ines',
    daysAgo: 9,
    status: 'published',
    title: 'Cold places, warm chair',
    coverDrawing: drawSea('night'),
    note: 'Pack ice, high passes and a planet called Winter. Best enjoyed within reach of a radiator.',
    bookIds: [
      'endurance',
      'the-left-hand-of-darkness',
      'the-bear-and-the-nightingale',
      'into-thin-air',
      'the-snow-leopard',
    ],
  },
  {
    editor: 'ines',
    daysAgo: 21,
    status: 'published',
    title: 'Don’t trust the narrator',
    coverDrawing: drawBookcase(),
    note: 'Some are lying to you, some to themselves, and one has simply not been told. I will not say which is which.',
    bookIds: [
      'the-remains-of-the-day',
      'piranesi',
      'atonement',
      'gone-girl',
      'life-of-pi',
      'the-turn-of-the-screw',
    ],
  },
  {
    editor: 'ines',
    daysAgo: 1,
    status: 'draft',
    title: 'Not safe for the quiet carriage',
    note: 'Books that have made me laugh out loud in public. Still looking for a fifth.',
    bookIds: [
      'three-men-in-a-boat',
      'the-code-of-the-woosters',
      'good-omens',
      'me-talk-pretty-one-day',
    ],
  },
];

import type { StepInput } from '@reading-habit/core/roadmaps/contract';
import type { Handle } from './readers';

interface DemoRoadmap {
  author: Handle;
  daysAgo: number;
  title: string;
  sourceBookId: string;
  /** Without them, the recommender generates the steps from `sourceBookId`. */
  steps?: StepInput[];
  /** With them, the roadmap is published, and they join it. */
  companions?: Handle[];
}

export const ROADMAPS: DemoRoadmap[] = [
  {
    author: 'mara',
    daysAgo: 85,
    title: 'After The Remains of the Day',
    sourceBookId: 'the-remains-of-the-day',
  },
  {
    author: 'mara',
    daysAgo: 240,
    title: 'Houses with something to hide',
    sourceBookId: 'rebecca',
    steps: [
      { bookId: 'rebecca', reason: 'A new wife, an old house, and a wing nobody uses.' },
      { bookId: 'jane-eyre', reason: 'Where du Maurier got the floor plan.' },
      { bookId: 'wide-sargasso-sea', reason: 'The same marriage, told from the attic.' },
      {
        bookId: 'we-have-always-lived-in-the-castle',
        reason: 'This time the secret is the one telling the story.',
      },
      {
        bookId: 'the-turn-of-the-screw',
        reason: 'Another governess. Decide for yourself what she saw.',
      },
      { bookId: 'mexican-gothic', reason: 'At last, a heroine who wants to leave at once.' },
    ],
  },
  {
    author: 'juno',
    daysAgo: 50,
    title: 'Le Guin, from Earthsea outward',
    sourceBookId: 'a-wizard-of-earthsea',
    companions: ['juno', 'mara', 'theo', 'kofi', 'hana'],
    steps: [
      {
        bookId: 'a-wizard-of-earthsea',
        reason: 'Short, clear as water, and it teaches you how she thinks.',
      },
      {
        bookId: 'the-tombs-of-atuan',
        reason: 'The same world from underground, through a girl’s eyes.',
      },
      {
        bookId: 'the-farthest-shore',
        reason: 'The magic starts to fail, and the questions get bigger.',
      },
      {
        bookId: 'the-left-hand-of-darkness',
        reason: 'You trust her now, so follow her off the planet.',
      },
      { bookId: 'the-dispossessed', reason: 'Two worlds, one wall, and no easy side to take.' },
      {
        bookId: 'tehanu',
        reason: 'She waited eighteen years to go back to Earthsea. Save it for last.',
      },
    ],
  },
];

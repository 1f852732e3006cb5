import type { DemoLog } from './logTypes';

export const YEAR_LOG: DemoLog = {
  handle: 'mara',
  dayCount: 365,
  yearlyGoal: 24,
  reminder: { time: '21:00', weekdays: [0, 1, 2, 3, 4] },
  challenges: [
    { length: 30, daysAgo: 360 },
    { length: 90, daysAgo: 220 },
    { length: 30, daysAgo: 18 },
  ],
  wantToRead: ['the-dispossessed', 'middlemarch', 'gilead', 'braiding-sweetgrass', 'wolf-hall'],
  reads: [
    {
      bookId: 'the-murder-of-roger-ackroyd',
      rating: 4.5,
      tags: ['mystery'],
      review: 'Finished it, said “no” out loud, and went straight back to chapter four.',
    },
    {
      bookId: 'piranesi',
      rating: 5,
      tags: ['favourites'],
      review: 'I have never been so homesick for a house that would drown me.',
      notes: [
        {
          type: 'note',
          page: 60,
          text: 'He capitalises whatever he loves: the Tides, the Statues, the House.',
        },
      ],
    },
    {
      bookId: 'born-a-crime',
      rating: 4,
      format: 'ebook',
      review: 'Sold as his memoir. It is his mother’s book, and he knows it.',
    },
    { bookId: 'station-eleven', rating: 4, tags: ['book club'] },
    {
      bookId: 'persuasion',
      rating: 5,
      tags: ['favourites'],
      review: 'Eight years of silence, settled by one letter. Worth the wait.',
      notes: [
        { type: 'quote', page: 233, text: 'You pierce my soul. I am half agony, half hope.' },
      ],
    },
    { bookId: 'the-housekeeper-and-the-professor', rating: 4 },
    {
      bookId: 'kindred',
      rating: 4.5,
      tags: ['book club'],
      review: 'The time travel is never explained and you never once have time to ask.',
    },
    {
      bookId: 'on-the-road',
      rating: 2,
      format: 'ebook',
      review: 'Three hundred pages of men leaving just before the washing-up.',
    },
    { bookId: 'rebecca', rating: 4.5, tags: ['mystery'] },
    { bookId: 'h-is-for-hawk', rating: 4 },
    { bookId: 'the-martian', rating: 3.5, format: 'ebook' },
    {
      bookId: 'jane-eyre',
      rating: 4.5,
      notes: [{ type: 'quote', page: 284, text: 'I am no bird; and no net ensnares me.' }],
    },
    {
      bookId: 'wide-sargasso-sea',
      rating: 4,
      review: 'Read it straight after Jane Eyre, and lose a romantic hero for good.',
    },
    { bookId: 'homegoing', rating: 5, tags: ['book club', 'favourites'] },
    { bookId: 'mort', rating: 4, format: 'ebook' },
    { bookId: 'my-brilliant-friend', rating: 3.5, tags: ['book club'] },
    {
      bookId: 'the-remains-of-the-day',
      rating: 5,
      tags: ['favourites'],
      review: 'A butler takes a drive, admits nothing, and breaks your heart.',
      notes: [
        {
          type: 'note',
          page: 110,
          text: 'Whenever Stevens says “dignity”, look at what he has just declined to feel.',
        },
      ],
    },
    { bookId: 'we-have-always-lived-in-the-castle', rating: 4, tags: ['mystery'] },
    { bookId: 'never-let-me-go', rating: 4.5, format: 'ebook' },
    { bookId: 'stoner', rating: 4 },
    {
      bookId: 'a-wizard-of-earthsea',
      rating: 4.5,
      review: 'A whole life in under 200 pages, and not one of them hurries.',
    },
    {
      bookId: 'the-tombs-of-atuan',
      rating: 5,
      tags: ['favourites'],
      review: 'The rare fantasy that knows getting free is the start of the hard part.',
    },
    { bookId: 'the-farthest-shore', rating: 4 },
    {
      bookId: 'the-left-hand-of-darkness',
      percent: 62,
      notes: [
        {
          type: 'note',
          page: 20,
          text: 'Shifgrethor: prestige, face, never giving advice directly. Genly is missing all of it.',
        },
        {
          type: 'note',
          page: 150,
          text: 'Reread the supper in chapter one when I finish. I think Estraven was warning him.',
        },
      ],
    },
  ],
};

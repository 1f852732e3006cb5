export const messages = {
  action: 'Dropped · Reroute',
  actionLabel: (bookTitle: string): string => `Reroute around ${bookTitle}`,
  question: (bookTitle: string): string => `Why did you drop ${bookTitle}?`,
  introduction: (roadmapTitle: string): string =>
    `It’s part of “${roadmapTitle}”. We can find another way, and the rest of the path stays.`,
  roadmapLabel: 'Roadmap to reroute',
  keep: 'Keep the roadmap as it is',
  back: 'Choose another reason',
  done: 'Roadmap rerouted',
  offline:
    'The drop is saved. Rerouting needs a connection, and you can do it later from the roadmap.',
  failed: 'Couldn’t find suggestions.',
  published: 'This roadmap is published, so everyone will see the new book.',
  needsCopy: (nickname: string): string =>
    `Only ${nickname} can change this roadmap. Make your own copy to reroute it. You stay a companion on the original.`,

  reasons: {
    tooHeavy: {
      label: 'Too heavy',
      hint: 'Lead up to it with a shorter, more approachable book',
      title: (bookTitle: string): string => `Read before ${bookTitle}`,
      empty: {
        title: 'No gentler way in',
        message: 'We found no shorter book that leads up to this one.',
      },
    },
    notForMe: {
      label: 'Not for me',
      hint: 'Replace it with another book',
      title: (bookTitle: string): string => `Instead of ${bookTitle}`,
      empty: {
        title: 'No replacement found',
        message: 'You can edit the roadmap and add any book from search.',
      },
    },
  },
};

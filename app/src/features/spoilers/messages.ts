export const messages = {
  covered: 'Contains spoilers',
  show: 'Show',
  showLabel: 'Show spoiler',
  switchLabel: 'Contains spoilers',
  switchDescription: 'It stays covered until a reader chooses to see it.',
};

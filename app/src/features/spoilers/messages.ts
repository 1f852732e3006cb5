export const messages = {
  covered: 'Contains spoilers',
  show: 'Show',
  showLabel: 'Show spoiler',
  switchLabel: 'Contains spoilers',
  switchDescription: 'Covered until a reader asks to see it.',
};

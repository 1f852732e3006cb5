import type { ReactElement } from 'react';
import { SectionHeader } from '../../ui/SectionHeader';
import { SubjectChips } from '../books/SubjectChips';
import { messages } from './messages';
import { SubjectPreview } from './SubjectPreview';

const FEATURED_SUBJECTS = ['classics', 'science fiction', 'non-fiction'];
const OTHER_SUBJECTS = [
  'fantasy',
  'mystery',
  'thrillers',
  'romance',
  'historical fiction',
  'horror',
  'history',
  'science',
  'philosophy',
  'memoir',
  'poetry',
];

export function BrowseSubjects(): ReactElement {
  return (
    <>
      {FEATURED_SUBJECTS.map((subject) => (
        <SubjectPreview key={subject} subject={subject} />
      ))}
      <SectionHeader title={messages.moreSubjects} />
      <SubjectChips subjects={OTHER_SUBJECTS} />
    </>
  );
}

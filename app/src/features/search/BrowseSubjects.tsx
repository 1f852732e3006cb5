import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { formatSubject } from '../books/bookText';
import { openSubject } from '../books/navigation';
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
      <Row wrap gap="xs">
        {OTHER_SUBJECTS.map((subject) => (
          <Chip key={subject} label={formatSubject(subject)} onPress={() => openSubject(subject)} />
        ))}
      </Row>
    </>
  );
}

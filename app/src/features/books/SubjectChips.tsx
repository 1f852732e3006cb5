import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { formatSubject } from './bookText';
import { openSubject } from './navigation';

/** Each chip opens its subject's page. With no subjects it takes no space. */
export function SubjectChips({ subjects }: { subjects: readonly string[] }): ReactElement | null {
  if (subjects.length === 0) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {subjects.map((subject) => (
        <Chip key={subject} label={formatSubject(subject)} onPress={() => openSubject(subject)} />
      ))}
    </Row>
  );
}

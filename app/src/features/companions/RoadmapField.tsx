import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { AttachedRoadmap } from './AttachedRoadmap';
import { messages } from './messages';

interface RoadmapFieldProps {
  roadmapId: string;
  onRemove: () => void;
}

/** The roadmap that is attached to a post's draft. */
export function RoadmapField({ roadmapId, onRemove }: RoadmapFieldProps): ReactElement {
  return (
    <Field label={messages.attachment.label}>
      <Row>
        <Column grow>
          <AttachedRoadmap roadmapId={roadmapId} />
        </Column>
        <IconButton icon={X} label={messages.attachment.remove} onPress={onRemove} />
      </Row>
    </Field>
  );
}

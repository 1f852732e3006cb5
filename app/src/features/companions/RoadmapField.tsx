import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { isJoinedRoadmap, useMyRoadmaps } from '../roadmaps/useMyRoadmaps';
import { AttachedRoadmap } from './AttachedRoadmap';
import { messages } from './messages';

interface RoadmapFieldProps {
  roadmapId: string | null | undefined;
  onChange: (roadmapId: string | null) => void;
}

/** Attaches a published or joined roadmap to a draft. With none to offer, it takes no space. */
export function RoadmapField({ roadmapId, onChange }: RoadmapFieldProps): ReactElement | null {
  const { items } = useMyRoadmaps();

  if (roadmapId) {
    return (
      <Field label={messages.attachment.label}>
        <Row>
          <Column grow>
            <AttachedRoadmap roadmapId={roadmapId} />
          </Column>
          <IconButton icon={X} label={messages.attachment.remove} onPress={() => onChange(null)} />
        </Row>
      </Field>
    );
  }

  const roadmaps = items.filter((roadmap) => isJoinedRoadmap(roadmap) || roadmap.isPublished);
  if (roadmaps.length === 0) return null;
  return (
    <Field label={messages.attachment.label}>
      <ScrollingRow>
        {roadmaps.map(({ id, title }) => (
          <Chip key={id} icon={Route} label={title} onPress={() => onChange(id)} />
        ))}
      </ScrollingRow>
    </Field>
  );
}

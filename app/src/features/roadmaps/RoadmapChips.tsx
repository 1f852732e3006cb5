import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { ScrollingRow } from '../../ui/ScrollingRow';

interface RoadmapChipsProps {
  /** The group's accessible name. */
  label: string;
  roadmaps: readonly { id: string; title: string }[];
  selectedId: string;
  onSelect: (roadmapId: string) => void;
}

/** Chooses one of several roadmaps. With only one, it takes no space. */
export function RoadmapChips({
  label,
  roadmaps,
  selectedId,
  onSelect,
}: RoadmapChipsProps): ReactElement | null {
  if (roadmaps.length < 2) return null;
  return (
    <ScrollingRow>
      <Row role="radiogroup" aria-label={label}>
        {roadmaps.map(({ id, title }) => (
          <Chip
            key={id}
            role="radio"
            label={title}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Row>
    </ScrollingRow>
  );
}

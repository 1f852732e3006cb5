import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { calculateCompletionPercent } from '@reading-habit/core/roadmaps/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openBook } from '../books/navigation';
import { PublicationControl } from '../companions/PublicationControl';
import { PublishedBanner } from '../companions/PublishedBanner';
import { CompletionBar } from './CompletionBar';
import { DeleteRoadmapButton } from './DeleteRoadmapButton';
import { messages } from './messages';
import { openRoadmapEditor } from './navigation';
import { NextStepButton } from './NextStepButton';
import { useTrackedSteps } from './progress';
import { RoadmapSteps } from './RoadmapSteps';
import { RoadmapTotals } from './RoadmapTotals';

export const RoadmapScreen = observer(function RoadmapScreen({
  roadmap,
}: {
  roadmap: Roadmap;
}): ReactElement {
  const { id, title } = roadmap;
  const steps = useTrackedSteps(roadmap.steps);
  return (
    <Screen
      title={title}
      hideTitle
      actions={
        <>
          <DeleteRoadmapButton roadmap={roadmap} />
          <IconButton
            icon={Pencil}
            label={messages.editRoadmap}
            onPress={() => openRoadmapEditor(id)}
          />
          <PublicationControl roadmap={roadmap} />
        </>
      }
      footer={<NextStepButton steps={steps} />}
    >
      <Column gap="xs">
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
        <RoadmapTotals steps={steps} />
      </Column>
      <CompletionBar title={title} steps={steps} />
      {roadmap.isPublished && <PublishedBanner roadmap={roadmap} />}
      {calculateCompletionPercent(steps) === 100 && (
        <Banner tone="action" icon={Trophy} message={messages.detail.complete} />
      )}
      <RoadmapSteps roadmap={roadmap} onPressBook={(book) => openBook(book.id)} />
    </Screen>
  );
});

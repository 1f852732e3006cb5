import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { openSearch } from '../search/navigation';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { RoadmapCard } from './RoadmapCard';
import { useMyRoadmaps } from './useMyRoadmaps';

/** My roadmaps, for a signed-in reader. It scrolls by itself. */
export function RoadmapList(): ReactElement {
  const list = useMyRoadmaps();
  return (
    <List
      {...list}
      getKey={({ id }) => id}
      renderItem={(roadmap) => <RoadmapCard roadmap={roadmap} />}
      header={
        list.items.length > 0 && (
          <SectionHeader
            title={messages.myRoadmaps}
            action={{ label: messages.newRoadmap, icon: Plus, onPress: openNewRoadmap }}
          />
        )
      }
      empty={{
        ...messages.list.empty,
        icon: Route,
        action: { label: messages.list.findBook, onPress: openSearch },
        children: <Button variant="text" label={messages.buildByHand} onPress={openNewRoadmap} />,
      }}
    />
  );
}

import type { Companion, SharedRoadmap } from '@reading-habit/core/companions/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FollowButton } from '../follows/FollowButton';
import { AuthorLink } from '../readers/AuthorLink';
import { ReaderRowsSkeleton } from '../readers/skeletons';
import { messages as roadmapMessages } from '../roadmaps/messages';
import { JoinButton } from './JoinButton';
import { messages } from './messages';

export function CompanionsScreen({ roadmap }: { roadmap: SharedRoadmap }): ReactElement {
  const { id: roadmapId, isJoined } = roadmap;
  const list = useApiList('listCompanions', { roadmapId }, { enabled: isJoined });
  const { title, none, joinToSee } = messages.companions;
  return (
    <Screen title={title} scroll={false} footer={!isJoined && <JoinButton roadmap={roadmap} />}>
      <List
        {...list}
        items={isJoined ? list.items : []}
        getKey={({ id }) => id}
        renderItem={(companion) => (
          <Row wrap>
            <AuthorLink author={companion}>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {describeStep(roadmap, companion)}
              </Text>
            </AuthorLink>
            <FollowButton author={companion} />
          </Row>
        )}
        skeleton={<ReaderRowsSkeleton />}
        empty={{ icon: Users, title: isJoined ? none : joinToSee }}
      />
    </Screen>
  );
}

/** Returns undefined for a step that was added after `steps` loaded. */
function describeStep({ steps }: SharedRoadmap, { stepIndex }: Companion): string | undefined {
  if (stepIndex === null) return messages.companions.finished;
  const step = steps[stepIndex];
  return step && roadmapMessages.step.label(stepIndex + 1, step.book.title);
}

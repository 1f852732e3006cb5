import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import { useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { formatTimestamp } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FollowButton } from '../follows/FollowButton';
import { ContentMenu } from '../moderation/ContentMenu';
import { AuthorLink } from '../readers/AuthorLink';
import { CompletionBar } from '../roadmaps/CompletionBar';
import { openRoadmap } from '../roadmaps/navigation';
import { NextStepButton } from '../roadmaps/NextStepButton';
import { useTrackedSteps } from '../roadmaps/progress';
import { RoadmapTotals } from '../roadmaps/RoadmapTotals';
import { CopyRoadmapButton } from './CopyRoadmapButton';
import { JoinButton } from './JoinButton';
import { LeaveButton } from './LeaveButton';
import { messages } from './messages';
import { openCompanions } from './navigation';
import { invalidateSharedRoadmaps } from './queries';
import { SharedSteps } from './SharedSteps';
import { ShareRoadmapMenu } from './ShareRoadmapMenu';

export const SharedRoadmapScreen = observer(function SharedRoadmapScreen({
  roadmap,
}: {
  roadmap: SharedRoadmap;
}): ReactElement {
  const { id, title, author, isJoined } = roadmap;
  const steps = useTrackedSteps(roadmap.steps);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return (
    <Screen
      hideTitle
      title={title}
      onRefresh={() => isOnline && invalidateSharedRoadmaps(queryClient)}
      actions={
        <>
          <ShareRoadmapMenu roadmap={roadmap} />
          <ContentMenu targetType="roadmap" targetId={id} author={author} />
        </>
      }
      footer={isJoined ? <NextStepButton steps={steps} /> : <JoinButton roadmap={roadmap} />}
    >
      {roadmap.hidden && <Banner tone="accent" icon={EyeOff} message={messages.hidden} />}
      <Column gap="xs">
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
        <RoadmapTotals steps={steps} />
      </Column>
      <Row wrap>
        <AuthorLink author={author}>
          <Text variant="caption" color="muted">
            {messages.publishedOn(formatTimestamp(roadmap.publishedAt))}
          </Text>
        </AuthorLink>
        <FollowButton author={author} />
      </Row>
      {!roadmap.hidden && <CompanionsRow roadmap={roadmap} />}
      {isJoined && <CompletionBar title={title} steps={steps} />}
      <SharedSteps roadmap={roadmap} />
      <CopyRoadmapButton variant="quiet" roadmapId={id} onCopied={openRoadmap} />
      {isJoined && <LeaveButton roadmapId={id} />}
    </Screen>
  );
});

function CompanionsRow({ roadmap }: { roadmap: SharedRoadmap }): ReactElement {
  const { id, companionCount, isJoined } = roadmap;
  const { none, seeAll, joinToSee } = messages.companions;
  return (
    <ListRow
      icon={Users}
      title={companionCount === 0 ? none : messages.companionCount(companionCount)}
      subtitle={isJoined ? seeAll : joinToSee}
      showChevron={isJoined}
      onPress={isJoined ? () => openCompanions(id) : undefined}
    />
  );
}

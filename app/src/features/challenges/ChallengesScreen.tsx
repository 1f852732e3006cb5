import type { ChallengeLength } from '@reading-habit/core/challenges/contract';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useRequireReader } from '../auth/useRequireReader';
import { ChallengeOffers } from './ChallengeOffers';
import { ChallengeOverview } from './ChallengeOverview';
import { JoinChallengeSheet } from './JoinChallengeSheet';
import { messages } from './messages';
import { openChallengeHistory } from './navigation';

export function ChallengesScreen(): ReactElement {
  const reader = useReader();
  const requireReader = useRequireReader();
  const [selectedLength, setSelectedLength] = useState<ChallengeLength | null>(null);

  function openJoinSheet(length: ChallengeLength): void {
    requireReader(() => setSelectedLength(length));
  }

  return (
    <Screen
      header="tab"
      title={messages.title}
      actions={
        reader && (
          <Button variant="text" label={messages.history.action} onPress={openChallengeHistory} />
        )
      }
      onRefresh={() => reader?.challengeStore.refresh()}
    >
      {reader ? (
        <ChallengeOverview reader={reader} onJoin={openJoinSheet} />
      ) : (
        <ChallengeOffers onJoin={openJoinSheet} />
      )}
      {reader && selectedLength && (
        <JoinChallengeSheet
          challengeStore={reader.challengeStore}
          length={selectedLength}
          onClose={() => setSelectedLength(null)}
        />
      )}
    </Screen>
  );
}

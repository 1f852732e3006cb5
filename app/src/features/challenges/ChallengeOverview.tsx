import type { ChallengeLength } from '@reading-habit/core/challenges/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import type { ReaderServices } from '../../services/readerServices';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { RemindersOffer } from '../reminders/RemindersOffer';
import { RewardsCard } from '../rewards/RewardsCard';
import { AbandonButton } from './AbandonButton';
import { ActiveRunCard } from './ActiveRunCard';
import { ChallengeOffers } from './ChallengeOffers';
import { messages } from './messages';
import { RunOutcome } from './RunOutcome';

interface ChallengeOverviewProps {
  reader: ReaderServices;
  onJoin: (length: ChallengeLength) => void;
}

/** A signed-in reader's active run, or else the challenges to join, above their rewards. */
export const ChallengeOverview = observer(function ChallengeOverview({
  reader: { accountStore, challengeStore },
  onJoin,
}: ChallengeOverviewProps): ReactElement {
  const isOnline = useIsOnline();
  const { storedRuns, activeRun, runs } = challengeStore;
  if (!storedRuns.value) {
    if (isOnline && !storedRuns.isError) return <SkeletonRows count={3} />;
    return <ErrorState offline={!isOnline} onRetry={() => void challengeStore.refresh()} />;
  }

  const [latestRun] = runs;
  return (
    <>
      {activeRun ? (
        <ActiveRunCard
          challengeStore={challengeStore}
          run={activeRun}
          onStartFresh={() => onJoin(activeRun.length)}
        />
      ) : (
        <>
          {latestRun && latestRun.status !== 'abandoned' && <RunOutcome run={latestRun} />}
          <ChallengeOffers onJoin={onJoin} />
        </>
      )}
      <RewardsCard account={accountStore.account} />
      <RemindersOffer />
      <Text variant="caption" color="muted" align="center">
        {messages.rules}
      </Text>
      {activeRun && <AbandonButton challengeStore={challengeStore} runId={activeRun.id} />}
    </>
  );
});

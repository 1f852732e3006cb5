import type { ChallengeLength } from '@reading-habit/core/challenges/contract';
import {
  getAwardCode,
  getEndDate,
  getStartDate,
  isReplaceable,
} from '@reading-habit/core/challenges/rules';
import { hasErrorCode } from '@reading-habit/core/errors';
import { POINTS_BY_REASON } from '@reading-habit/core/rewards/rules';
import { useMutation } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../services/hooks';
import { showSaveError } from '../../services/useApiMutation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatLocalDate } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { showErrorToast, showToast } from '../../ui/toast';
import { ChallengeFitCard } from '../pace/ChallengeFitCard';
import type { ChallengeStore } from './ChallengeStore';
import { messages } from './messages';

interface JoinChallengeSheetProps {
  challengeStore: ChallengeStore;
  length: ChallengeLength;
  onClose: () => void;
}

/** States a challenge's terms, and starts the run. */
export const JoinChallengeSheet = observer(function JoinChallengeSheet({
  challengeStore,
  length,
  onClose,
}: JoinChallengeSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { activeRun, runs, today } = challengeStore;
  const startDate = getStartDate(runs, today);
  const mutation = useMutation({
    mutationFn: () => challengeStore.joinChallenge(length),
    onSuccess() {
      showToast(messages.join.started);
      onClose();
    },
    onError(error) {
      if (!hasErrorCode(error, 'challenge_active')) return showSaveError();
      showErrorToast(messages.join.alreadyActive);
      void challengeStore.refresh();
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={messages.name(length)}
      onClose={onClose}
      footer={
        <Button
          label={messages.join.submit}
          disabled={!isOnline}
          loading={mutation.isPending}
          onPress={mutation.mutate}
        />
      }
    >
      {activeRun && isReplaceable(activeRun, today) && (
        <Banner tone="accent" message={messages.join.abandonsRun(activeRun.loggedDates.length)} />
      )}
      <View>
        <ListRow
          icon={Timer}
          title={messages.join.dailyRule}
          subtitle={messages.join.dailyRuleDetail}
        />
        <ListRow
          icon={CalendarCheck}
          title={messages.join.spareRule}
          subtitle={messages.join.spareRuleDetail(
            length,
            formatLocalDate(startDate, 'short'),
            formatLocalDate(getEndDate(startDate, length), 'short'),
          )}
        />
        <ListRow
          icon={Award}
          title={messages.offer.reward(POINTS_BY_REASON[getAwardCode(length)])}
          subtitle={messages.join.rewardDetail}
        />
      </View>
      <ChallengeFitCard dayCount={length} />
      {!isOnline && <Banner icon={WifiOff} message={messages.join.offline} />}
    </Sheet>
  );
});

import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureView } from '../../device/captureView';
import { saveFile } from '../../device/saveFile';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { showErrorToast } from '../../ui/toast';
import { radius, spacing } from '../../ui/tokens';
import { ReaderGate } from '../auth/ReaderGate';
import type { LogStore } from '../log/LogStore';
import { messages as logMessages } from '../log/messages';
import { openLog } from '../log/navigation';
import { messages } from './messages';
import { useStatistics } from './useStatistics';
import { YearPoster } from './YearPoster';

const MAX_POSTER_WIDTH = 420;

export function YearInReviewScreen({ year }: { year: number }): ReactElement {
  return (
    <Screen title={messages.reviewTitle}>
      <ReaderGate icon={Sparkles} title={logMessages.guestTitle} message={logMessages.guestMessage}>
        {({ logStore }) => <YearInReview logStore={logStore} year={year} />}
      </ReaderGate>
    </Screen>
  );
}

const YearInReview = observer(function YearInReview({
  logStore,
  year,
}: {
  logStore: LogStore;
  year: number;
}): ReactElement {
  const statistics = useStatistics(logStore, year);
  const posterRef = useRef<View>(null);
  const [isSaving, setIsSaving] = useState(false);
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_POSTER_WIDTH);

  async function savePicture(): Promise<void> {
    if (!posterRef.current) return;
    setIsSaving(true);
    try {
      const picture = await captureView(posterRef.current);
      await saveFile(messages.pictureFileName(year), 'image/png', picture);
    } catch {
      showErrorToast(messages.pictureFailed);
    } finally {
      setIsSaving(false);
    }
  }

  if (logStore.isLoading) return <SkeletonRows />;
  if (statistics.totals.bookCount === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        title={messages.reviewEmptyTitle}
        message={messages.reviewEmptyMessage}
        action={{ label: messages.openLog, onPress: openLog }}
      />
    );
  }
  return (
    <View style={[styles.content, { width }]}>
      <View style={styles.frame}>
        <YearPoster
          ref={posterRef}
          year={year}
          statistics={statistics}
          goalCount={logStore.getGoal(year)}
          width={width}
        />
      </View>
      <Button icon={Share} label={messages.savePicture} loading={isSaving} onPress={savePicture} />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { alignSelf: 'center', gap: spacing.md },
  // The corners are rounded outside the captured view, so the picture has no transparent ones.
  frame: { borderRadius: radius.lg, overflow: 'hidden' },
});

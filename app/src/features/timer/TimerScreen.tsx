import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '../../navigation/goBack';
import { useReader } from '../../services/hooks';
import { BookCover } from '../../ui/BookCover';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Column } from '../../ui/Column';
import { useConfirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { formatDuration } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { QuickLogSheet } from '../log/QuickLogSheet';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { TimerDial } from './TimerDial';
import { useActiveTimer } from './useActiveTimer';

export const TimerScreen = observer(function TimerScreen(): ReactElement {
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeTimer = useActiveTimer();
  const reader = useReader();
  if (!reader || !activeTimer) return <NoTimerScreen />;

  const { timerStore, timer, ...editorProps } = activeTimer;
  const { isUnattended, elapsedMinutes } = timerStore;

  function openSheet(): void {
    void saveEdit(() => timerStore.setRunning(false));
    setIsSheetOpen(true);
  }

  function closeTimer(): void {
    goBack();
    void saveEdit(() => timerStore.clearTimer());
  }

  async function confirmDiscard(): Promise<void> {
    if (await confirm(messages.discardConfirmation)) closeTimer();
  }

  return (
    <Screen
      title={messages.title}
      actions={<IconButton icon={Trash} label={messages.discard} onPress={confirmDiscard} />}
      footer={
        <ButtonRow>
          <Button
            grow
            variant="quiet"
            icon={timer.isRunning ? Pause : Play}
            label={timer.isRunning ? messages.pause : messages.resume}
            onPress={() => saveEdit(() => timerStore.setRunning(!timer.isRunning))}
          />
          <Button grow icon={Check} label={messages.finish} onPress={openSheet} />
        </ButtonRow>
      }
    >
      <Column gap="xl" style={styles.content}>
        <Column gap="md" align="center">
          <BookCover book={activeTimer.book} width={88} />
          <Text variant="title" headingLevel={2} align="center" numberOfLines={3}>
            {activeTimer.book.title}
          </Text>
        </Column>
        <TimerDial
          timerStore={timerStore}
          isDateCounted={reader.challengeStore.countedDates.has(timer.date)}
        />
      </Column>
      {isSheetOpen && (
        <QuickLogSheet
          {...editorProps}
          date={timer.date}
          initialMinutes={isUnattended ? undefined : Math.max(1, elapsedMinutes)}
          notice={isUnattended ? messages.unattended(formatDuration(elapsedMinutes)) : undefined}
          onSaved={closeTimer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
});

function NoTimerScreen(): ReactElement {
  return (
    <Screen title={messages.title}>
      <EmptyState
        icon={TimerIcon}
        title={messages.emptyTitle}
        message={messages.emptyMessage}
        action={{ label: messages.openHome, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

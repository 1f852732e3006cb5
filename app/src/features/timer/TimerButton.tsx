import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button, type ButtonProps } from '../../ui/Button';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { openTimer } from './navigation';
import { formatElapsedTime } from './timerText';
import { useActiveTimer } from './useActiveTimer';

interface TimerButtonProps extends Pick<ButtonProps, 'grow' | 'variant'> {
  entryId: string;
}

/** Starts the entry's timer, or shows and opens it. Renders nothing while another book is timed. */
export const TimerButton = observer(function TimerButton({
  entryId,
  ...buttonProps
}: TimerButtonProps): ReactElement | null {
  const reader = useReader();
  const timer = useActiveTimer()?.timer;
  if (!reader) return null;
  const { logStore, timerStore } = reader;

  function startTimer(): void {
    void saveEdit(() => timerStore.startTimer(entryId, logStore.getToday()));
    openTimer();
  }

  if (!timer) {
    return <Button icon={Play} label={messages.start} onPress={startTimer} {...buttonProps} />;
  }
  if (timer.entryId !== entryId) return null;

  const elapsedText = formatElapsedTime(timerStore.elapsedSeconds);
  const status = timer.isRunning ? messages.running : messages.paused;
  return (
    <Button
      icon={timer.isRunning ? TimerIcon : Pause}
      label={elapsedText}
      aria-label={messages.openWithStatus(status, elapsedText)}
      onPress={openTimer}
      {...buttonProps}
    />
  );
});

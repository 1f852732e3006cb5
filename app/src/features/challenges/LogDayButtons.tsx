import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { addDays, type LocalDate } from '@reading-habit/core/dates';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { QuickLogHost } from '../log/QuickLogHost';
import { openSearch } from '../search/navigation';
import { messages } from './messages';

interface LogDayButtonsProps {
  run: ChallengeRun;
  today: LocalDate;
}

/** Logs a session of the current book for today or yesterday, while that date can still count. */
export const LogDayButtons = observer(function LogDayButtons({
  run,
  today,
}: LogDayButtonsProps): ReactElement | null {
  const logStore = useReader()?.logStore;
  // A sync can change the current book, or count the date, while the sheet is open.
  const [sheet, setSheet] = useState<{ entryId: string; date: LocalDate } | null>(null);
  if (!logStore) return null;

  const unloggedDates = [today, addDays(today, -1)].filter(
    (date) => date >= run.startDate && !run.loggedDates.includes(date),
  );
  const hasUnloggedDates = unloggedDates.length > 0;
  const { currentEntry } = logStore;
  return (
    <>
      {hasUnloggedDates && !currentEntry && (
        <Button variant="quiet" icon={Search} label={messages.findBook} onPress={openSearch} />
      )}
      {hasUnloggedDates && currentEntry && (
        <ButtonRow>
          {unloggedDates.map((date) => (
            <Button
              key={date}
              grow
              variant={date === today ? 'primary' : 'quiet'}
              label={date === today ? messages.logToday : messages.logYesterday}
              onPress={() => setSheet({ entryId: currentEntry.id, date })}
            />
          ))}
        </ButtonRow>
      )}
      {sheet && <QuickLogHost {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
});

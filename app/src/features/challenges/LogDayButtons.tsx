import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { addDays, type LocalDate } from '@reading-habit/core/dates';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { QuickLogSheet } from '../log/QuickLogSheet';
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
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const unloggedDates = [today, addDays(today, -1)].filter(
    (date) => date >= run.startDate && !run.loggedDates.includes(date),
  );
  if (!logStore || unloggedDates.length === 0) return null;

  const entry = logStore.currentEntry;
  const book = entry && logStore.getBook(entry.bookId);
  if (!entry || !book) {
    return <Button variant="quiet" icon={Search} label={messages.findBook} onPress={openSearch} />;
  }
  return (
    <>
      <ButtonRow>
        {unloggedDates.map((date) => (
          <Button
            key={date}
            grow
            variant={date === today ? 'primary' : 'quiet'}
            label={date === today ? messages.logToday : messages.logYesterday}
            onPress={() => setSheetDate(date)}
          />
        ))}
      </ButtonRow>
      {sheetDate && (
        <QuickLogSheet
          logStore={logStore}
          entry={entry}
          book={book}
          date={sheetDate}
          onClose={() => setSheetDate(null)}
        />
      )}
    </>
  );
});

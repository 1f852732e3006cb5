import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { AfterFirstPaint } from '../../ui/AfterFirstPaint';
import { Screen } from '../../ui/Screen';
import { AccountButton } from '../accounts/AccountButton';
import { AdSlot } from '../ads/AdSlot';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { ChallengeSection } from '../challenges/ChallengeSection';
import { CurationSection } from '../curations/CurationSection';
import { ActivityButton } from '../notifications/ActivityButton';
import { CurrentBookSection } from './CurrentBookSection';
import { OtherBooksSection } from './OtherBooksSection';
import { QuickLogProvider } from './QuickLogProvider';
import { RejectedRowsBanner } from './RejectedRowsBanner';
import { useGreeting } from './useGreeting';

/**
 * A list of sections. Each reads its own data, and renders nothing when it has nothing to show. At
 * launch, the log holds only the rows that homeSnapshot.ts selects.
 */
export function HomeScreen(): ReactElement {
  const greeting = useGreeting();
  const reader = useReader();
  return (
    <QuickLogProvider>
      <Screen
        header="tab"
        title={greeting}
        actions={
          <>
            <ActivityButton />
            <AccountButton />
          </>
        }
        onRefresh={() => reader?.logStore.syncNow()}
      >
        <SessionExpiredBanner />
        <RejectedRowsBanner />
        <CurrentBookSection />
        <ChallengeSection />
        <AfterFirstPaint>
          <CurationSection />
          <OtherBooksSection />
          <AdSlot placement="home" />
        </AfterFirstPaint>
      </Screen>
    </QuickLogProvider>
  );
}

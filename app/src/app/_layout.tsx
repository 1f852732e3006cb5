import type { ReactElement } from 'react';
import { ProfileSetUpRedirect } from '../features/accounts/ProfileSetUpRedirect';
import { FinishedBookProvider } from '../features/log/FinishedBookProvider';
import { useLogEffects } from '../features/log/useLogEffects';
import { NotificationListener } from '../features/notifications/NotificationListener';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { RerouteHost } from '../features/reroute/RerouteHost';
import { CelebrationHost } from '../features/rewards/CelebrationHost';
import { ThemedUiProvider } from '../features/settings/ThemedUiProvider';
import { useRefetchLocksOnSync } from '../features/thoughts/useRefetchLocksOnSync';
import { RootStack } from '../navigation/RootStack';
import { NotificationProvider } from '../services/NotificationProvider';
import { ServicesProvider } from '../services/ServicesProvider';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';

export { RootErrorBoundary as ErrorBoundary } from '../navigation/RootErrorBoundary';

function SyncEffects(): null {
  useLogEffects();
  useRefetchLocksOnSync();
  return null;
}

export default function RootLayout(): ReactElement {
  return (
    <ServicesProvider>
      <ThemedUiProvider>
        <NotificationProvider>
          <FinishedBookProvider>
            <RootStack />
          </FinishedBookProvider>
          <ProfileSetUpRedirect />
          <SyncEffects />
          <AfterFirstPaint>
            <RerouteHost />
            <CelebrationHost />
            <ReminderScheduler />
            <NotificationListener />
          </AfterFirstPaint>
        </NotificationProvider>
      </ThemedUiProvider>
    </ServicesProvider>
  );
}

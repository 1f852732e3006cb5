import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppServices } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { messages } from './messages';

export const SessionExpiredBanner = observer(function SessionExpiredBanner(): ReactElement | null {
  const { sessionStore } = useAppServices();
  return sessionStore.isExpired ? <Banner tone="accent" message={messages.sessionExpired} /> : null;
});

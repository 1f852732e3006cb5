import { useHasOpenReports } from '../features/moderation/useHasOpenReports';
import { useAccount } from '../services/hooks';
import { messages } from './messages';
import { listVisibleTabs, type TabDefinition } from './tabs';

export function useVisibleTabs(): TabDefinition[] {
  const role = useAccount()?.role;
  const hasOpenReports = useHasOpenReports({ enabled: role === 'moderator' });
  return listVisibleTabs(role).map((tab) =>
    hasOpenReports && tab.role === 'moderator'
      ? { ...tab, notice: messages.openReportsNotice }
      : tab,
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import { messages } from './messages';

/** The tab navigator's route in the root stack. */
export const TABS_ROUTE_NAME = '(tabs)';
export const HOME_TAB_NAME = 'index';

export interface TabDefinition {
  /** The route's file name in src/app/(tabs). */
  name: string;
  title: string;
  icon: LucideIcon;
  /** Limits the tab to accounts with this role. */
  role?: 'editor' | 'moderator';
  /** Draws a dot on the icon, and follows the title in the tab's accessible name. */
  notice?: string;
}

export const TABS: readonly TabDefinition[] = [
  { name: HOME_TAB_NAME, title: messages.tabs.home, icon: House },
  { name: 'search', title: messages.tabs.search, icon: Search },
  { name: 'log', title: messages.tabs.log, icon: Library },
  { name: 'challenges', title: messages.tabs.challenges, icon: Flame },
  { name: 'community', title: messages.tabs.community, icon: Users },
  { name: 'editor', title: messages.tabs.editor, icon: NotebookPen, role: 'editor' },
  { name: 'moderation', title: messages.tabs.moderation, icon: Shield, role: 'moderator' },
];

/** `role` is the signed-in account's, and undefined for a guest. */
export function listVisibleTabs(role: string | undefined): TabDefinition[] {
  return TABS.filter((tab) => tab.role === undefined || tab.role === role);
}

import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { messages } from './messages';
import { openComposeWithRoadmap, shareRoadmapLink } from './navigation';

interface ShareRoadmapMenuProps {
  /** A published roadmap. */
  roadmap: { id: string; title: string };
  extraActions?: MenuAction[];
}

export function ShareRoadmapMenu({
  roadmap: { id, title },
  extraActions = [],
}: ShareRoadmapMenuProps): ReactElement {
  const actions = [
    { label: messages.sharing.sendLink, icon: Link, onPress: () => shareRoadmapLink(id, title) },
    { label: messages.sharing.attach, icon: SquarePen, onPress: () => openComposeWithRoadmap(id) },
    ...extraActions,
  ];
  return <ActionMenu icon={Share} label={messages.sharing.menu} actions={actions} />;
}

import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { messages } from './messages';
import { openSharedRoadmap } from './navigation';

/** Tells the owner who can see their published roadmap, and links to the shared page. */
export function PublishedBanner({ roadmap }: { roadmap: Roadmap }): ReactElement {
  const action = { label: messages.sharing.view, onPress: () => openSharedRoadmap(roadmap.id) };
  return roadmap.hidden ? (
    <Banner tone="accent" icon={EyeOff} message={messages.hidden} action={action} />
  ) : (
    <Banner tone="action" icon={Globe} message={messages.sharing.notice} action={action} />
  );
}

import type { ReactElement } from 'react';
import { messages } from '../../navigation/messages';
import { Screen } from '../../ui/Screen';

export default function ChallengesRoute(): ReactElement {
  return <Screen header="tab" title={messages.tabs.challenges} />;
}

import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useReader } from '../../services/hooks';
import { Screen } from '../../ui/Screen';
import { SignInPrompt } from '../auth/SignInPrompt';
import { messages } from './messages';

/** Like ReaderGate, for `children` that render a Screen of their own. */
export function RoadmapReaderGate({ children }: { children: ReactNode }): ReactNode {
  if (useReader()) return children;
  return (
    <Screen title={messages.roadmap}>
      <SignInPrompt icon={Route} {...messages.signIn} />
    </Screen>
  );
}

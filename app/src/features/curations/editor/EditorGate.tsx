import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useAccount } from '../../../services/hooks';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import type { ScreenHeaderProps } from '../../../ui/ScreenHeader';
import { SignInPrompt } from '../../auth/SignInPrompt';
import { messages } from '../messages';
import { openCurationList } from '../navigation';

interface EditorGateProps extends Pick<ScreenHeaderProps, 'header'> {
  children: ReactNode;
}

/** Renders `children` for an editor. Anyone can reach an editor's route by its address. */
export function EditorGate({ header, children }: EditorGateProps): ReactNode {
  const account = useAccount();
  if (account?.role === 'editor') return children;

  const notice = { icon: Lock, ...messages.editor.editorsOnly };
  return (
    <Screen header={header} title={messages.editor.title}>
      {account ? (
        <EmptyState {...notice} action={{ label: messages.browse, onPress: openCurationList }} />
      ) : (
        <SignInPrompt {...notice} />
      )}
    </Screen>
  );
}

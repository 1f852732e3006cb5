import type { ReactNode } from 'react';
import { useReader } from '../../services/hooks';
import type { ReaderServices } from '../../services/readerServices';
import { SignInPrompt, type SignInPromptProps } from './SignInPrompt';

interface ReaderGateProps extends SignInPromptProps {
  children: (reader: ReaderServices) => ReactNode;
}

/** Renders `children` with the signed-in reader, or a SignInPrompt for a guest. */
export function ReaderGate({ children, ...promptProps }: ReaderGateProps): ReactNode {
  const reader = useReader();
  return reader ? children(reader) : <SignInPrompt {...promptProps} />;
}

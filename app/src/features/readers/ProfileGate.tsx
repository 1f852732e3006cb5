import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { ReaderGate } from '../auth/ReaderGate';
import { messages } from './messages';

/** Profiles and lists of readers need an account. */
export function ProfileGate({ children }: { children: ReactNode }): ReactElement {
  return (
    <ReaderGate icon={Users} {...messages.guest}>
      {() => children}
    </ReaderGate>
  );
}

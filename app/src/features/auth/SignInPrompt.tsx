import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { messages } from './messages';
import { openSignIn } from './openSignIn';
import { SessionExpiredBanner } from './SessionExpiredBanner';

export type SignInPromptProps = Pick<EmptyStateProps, 'title' | 'message' | 'icon'>;

export function createSignInEmptyState(props: SignInPromptProps): EmptyStateProps {
  return { ...props, action: { label: messages.signIn, onPress: openSignIn } };
}

/** What a guest sees in place of content that needs an account. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  return (
    <>
      <SessionExpiredBanner />
      <EmptyState {...createSignInEmptyState(props)} />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { useAccount } from '../../services/hooks';
import { Screen } from '../../ui/Screen';
import { LegalNotice } from '../legal/LegalNotice';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { messages } from './messages';
import { SessionExpiredBanner } from './SessionExpiredBanner';

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  // ProfileSetUpRedirect takes over for an account without a nickname.
  useGoBackWhen(Boolean(useAccount()?.nickname));

  return (
    <Screen title={messages.signIn}>
      <SessionExpiredBanner />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
      <LegalNotice />
    </Screen>
  );
}

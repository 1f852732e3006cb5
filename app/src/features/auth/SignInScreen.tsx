import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { useAccount } from '../../services/hooks';
import { Column } from '../../ui/Column';
import { Screen } from '../../ui/Screen';
import { layout } from '../../ui/tokens';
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
      <Column gap="md" style={styles.form}>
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
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: layout.dialogMaxWidth, alignSelf: 'center' },
});

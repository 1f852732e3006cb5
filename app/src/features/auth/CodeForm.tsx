import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@reading-habit/core/auth/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useAppServices } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { strongFont } from '../../ui/tokens';
import { SuspendedDeletionButton } from '../deletion/SuspendedDeletionButton';
import { messages } from './messages';
import { describeSignInError } from './signInErrors';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { sessionStore } = useAppServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: Error): void => setErrorMessage(describeSignInError(error));

  const signIn = useMutation({
    mutationFn: (validCode: string) => sessionStore.signIn({ email, code: validCode }),
    onError: showError,
  });
  const resendCode = useMutation({
    mutationFn: () => sessionStore.requestCode(email),
    onSuccess() {
      changeCode('');
      showToast(messages.codeResent);
    },
    onError: showError,
  });

  function submitCode(enteredCode: string): void {
    const result = v.safeParse(signInCodeSchema, enteredCode);
    setErrorMessage(result.issues?.[0].message);
    if (result.success && !signIn.isPending) signIn.mutate(result.output);
  }

  /** Submits as soon as the code is complete, whether it was typed, pasted or autofilled. */
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <>
      <EmptyState icon={MailCheck} title={messages.codeTitle} message={messages.codeIntro(email)} />
      <TextField
        label={messages.codeLabel}
        hint={messages.codeHint}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={messages.signIn}
        loading={signIn.isPending || signIn.isSuccess}
        onPress={() => submitCode(code)}
      />
      {hasErrorCode(signIn.error, 'account_suspended') && (
        <SuspendedDeletionButton credentials={{ email, code }} onError={showError} />
      )}
      <Row wrap justify="space-between">
        <Button variant="text" label={messages.changeEmail} onPress={onChangeEmail} />
        <Button
          variant="text"
          label={messages.resendCode}
          loading={resendCode.isPending}
          onPress={() => resendCode.mutate()}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    ...strongFont.sans,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
});

import { valibotResolver } from '@hookform/resolvers/valibot';
import { authEndpoints } from '@reading-habit/core/auth/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormField } from '../../ui/FormField';
import { CoverFan } from './CoverFan';
import { messages } from './messages';
import { describeSignInError } from './signInErrors';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { sessionStore } = useAppServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: valibotResolver(authEndpoints.requestSignInCode.input),
    defaultValues: { email: initialEmail },
  });
  const requestCode = useMutation({
    mutationFn: (email: string) => sessionStore.requestCode(email),
    onSuccess: (_output, email) => onCodeSent(email),
    onError: (error) => setError('root', { message: describeSignInError(error) }),
  });
  const submitEmail = handleSubmit(({ email }) => {
    // A second request would invalidate the code of the first.
    if (!requestCode.isPending) requestCode.mutate(email);
  });
  const failureMessage = formState.errors.root?.message;

  return (
    <>
      <EmptyState
        picture={<CoverFan />}
        title={messages.emailTitle}
        message={messages.emailIntro}
      />
      <FormField
        control={control}
        name="email"
        label={messages.emailLabel}
        hint={messages.emailHint}
        placeholder={messages.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
      <Button label={messages.sendCode} loading={requestCode.isPending} onPress={submitEmail} />
    </>
  );
}

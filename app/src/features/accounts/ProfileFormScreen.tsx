import {
  MAX_BIO_LENGTH,
  MAX_NICKNAME_LENGTH,
  type Account,
} from '@reading-habit/core/accounts/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useIsOnline } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { AvatarField } from './AvatarField';
import { messages } from './messages';
import type { ProfileForm } from './useProfileForm';

interface ProfileFormScreenProps extends ScreenHeaderProps {
  account: Account;
  form: ProfileForm;
  submitLabel: string;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The layout that profile set-up and profile editing share. */
export function ProfileFormScreen({
  account,
  form,
  submitLabel,
  children,
  ...headerProps
}: ProfileFormScreenProps): ReactElement {
  const { control, avatarUpload } = form;
  const isOnline = useIsOnline();
  const nickname = useWatch({ control, name: 'nickname' });
  const { field: isAvatarRemoved } = useController({ control, name: 'isAvatarRemoved' });

  return (
    <Screen
      {...headerProps}
      footer={
        <Button
          label={submitLabel}
          loading={form.isSaving}
          disabled={!avatarUpload.isComplete}
          onPress={form.submitProfile}
        />
      }
    >
      {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
      {children}
      <AvatarField
        nickname={nickname.trim() || account.email}
        savedAvatarUrl={isAvatarRemoved.value ? null : account.avatarUrl}
        upload={avatarUpload}
        onRemove={() => isAvatarRemoved.onChange(true)}
      />
      <FormField
        control={control}
        name="nickname"
        label={messages.nicknameLabel}
        hint={messages.nicknameHint}
        maxCharacters={MAX_NICKNAME_LENGTH}
        autoCapitalize="none"
        autoComplete="nickname"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="bio"
        label={messages.bioLabel}
        placeholder={messages.bioPlaceholder}
        maxCharacters={MAX_BIO_LENGTH}
        multiline
      />
    </Screen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { bioSchema, nicknameSchema } from '@reading-habit/core/accounts/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { showSaveError } from '../../services/useApiMutation';
import { usePhotoUpload, type PhotoUpload } from '../photos/usePhotoUpload';
import type { AccountStore } from './AccountStore';

const profileSchema = v.object({
  nickname: nicknameSchema,
  bio: bioSchema,
  isAvatarRemoved: v.boolean(),
});
type ProfileValues = v.InferOutput<typeof profileSchema>;

export interface ProfileForm {
  control: Control<ProfileValues>;
  avatarUpload: PhotoUpload;
  hasChanges: boolean;
  isSaving: boolean;
  submitProfile(): Promise<void>;
}

export function useProfileForm(accountStore: AccountStore, onSaved?: () => void): ProfileForm {
  const { nickname, bio } = accountStore.account;
  const avatarUpload = usePhotoUpload(1);
  const { control, formState, handleSubmit, setError } = useForm<ProfileValues>({
    resolver: valibotResolver(profileSchema),
    defaultValues: { nickname: nickname ?? '', bio: bio ?? '', isAvatarRemoved: false },
  });

  async function saveProfile({ isAvatarRemoved, ...values }: ProfileValues): Promise<void> {
    // Undefined keeps the saved avatar, and null removes it.
    const avatarPhotoId = avatarUpload.photoIds[0] ?? (isAvatarRemoved ? null : undefined);
    try {
      await accountStore.updateAccount({ ...values, avatarPhotoId });
      onSaved?.();
    } catch (error) {
      if (hasErrorCode(error, 'nickname_taken')) {
        setError('nickname', { message: error.message }, { shouldFocus: true });
      } else {
        showSaveError();
      }
    }
  }

  return {
    control,
    avatarUpload,
    hasChanges: formState.isDirty || avatarUpload.photos.length > 0,
    isSaving: formState.isSubmitting,
    submitProfile: handleSubmit(saveProfile),
  };
}

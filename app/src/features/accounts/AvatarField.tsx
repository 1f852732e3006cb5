import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import { messages as photoMessages } from '../photos/messages';
import { PhotoFailureBanner } from '../photos/PhotoFailureBanner';
import { PickPhotoButton } from '../photos/PickPhotoButton';
import type { PhotoUpload } from '../photos/usePhotoUpload';
import { messages } from './messages';

const AVATAR_SIZE = 104;

interface AvatarFieldProps {
  nickname: string;
  /** Shown until a new photo is picked. */
  savedAvatarUrl: string | null;
  upload: PhotoUpload;
  onRemove: () => void;
}

export function AvatarField({
  nickname,
  savedAvatarUrl,
  upload,
  onRemove,
}: AvatarFieldProps): ReactElement {
  const [photo] = upload.photos;
  const avatarUrl = photo?.uri ?? savedAvatarUrl;

  function removeAvatar(): void {
    if (photo) upload.removePhoto(photo.uri);
    onRemove();
  }

  return (
    <>
      <Column align="center" gap="xs">
        <Avatar nickname={nickname} avatarUrl={avatarUrl} size={AVATAR_SIZE} />
        <View style={styles.progress}>
          {photo?.status === 'uploading' && (
            <ProgressBar percent={photo.percent} label={photoMessages.uploading} />
          )}
        </View>
        <Row wrap justify="center">
          <PickPhotoButton
            label={avatarUrl ? messages.changeAvatar : messages.addAvatar}
            loading={upload.isPicking}
            onPick={upload.replacePhotos}
          />
          {avatarUrl ? (
            <Button variant="text" label={messages.removeAvatar} onPress={removeAvatar} />
          ) : null}
        </Row>
      </Column>
      <PhotoFailureBanner upload={upload} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { width: AVATAR_SIZE, height: spacing.sm } });

import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import { PickPhotoButton } from './PickPhotoButton';
import type { PhotoUpload } from './usePhotoUpload';

/** Four fit in one row on a small phone. */
const THUMBNAIL_SIZE = 76;

/** The form field for several photos: thumbnails with upload progress, and a button to add more. */
export function PhotoPicker({ upload }: { upload: PhotoUpload }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {upload.photos.length > 0 && (
        <Row wrap>
          {upload.photos.map(({ uri, status, percent }, index) => (
            <View key={uri}>
              <Image
                source={uri}
                accessibilityLabel={messages.photo(index + 1)}
                style={[styles.thumbnail, status !== 'uploaded' && styles.dimmed]}
              />
              {status === 'uploading' && (
                <View style={styles.progress}>
                  <ProgressBar percent={percent} label={messages.uploading} />
                </View>
              )}
              <View style={styles.removeBackground} />
              <IconButton
                icon={X}
                size={16}
                label={messages.removePhoto(index + 1)}
                onPress={() => upload.removePhoto(uri)}
                style={styles.removeButton}
              />
            </View>
          ))}
        </Row>
      )}
      <PhotoFailureBanner upload={upload} />
      <PickPhotoButton
        label={messages.addPhotos}
        loading={upload.isPicking}
        disabled={upload.isFull}
        onPick={upload.addPhotos}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.md },
  dimmed: { opacity: 0.5 },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  // The visible circle is smaller than the button's touch target.
  removeBackground: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
  removeButton: { position: 'absolute', top: 0, right: 0 },
}));

import type { Snapshot } from '@reading-habit/core/moderation/contract';
import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { useApiQuery } from '../../services/useApiQuery';
import { Banner } from '../../ui/Banner';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';

const MIN_ASPECT_RATIO = 0.5;

/** Loads through the API client, because the public address of a hidden photo answers 404. */
export function ReportedPhoto({ photo }: { photo: Snapshot['photos'][number] }): ReactElement {
  const styles = useStyles();
  const { data, isError, refetch } = useApiQuery('getReportedPhoto', { photoId: photo.id });
  const dataUrl = useMemo(
    () => data && `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`,
    [data],
  );
  if (isError && !dataUrl) {
    const action = { label: messages.retry, onPress: refetch };
    return <Banner tone="danger" message={messages.photoFailed} action={action} />;
  }
  return (
    <Image
      source={dataUrl}
      cachePolicy="none"
      contentFit="contain"
      accessibilityLabel={messages.reportedPhoto}
      style={[
        styles.photo,
        { aspectRatio: Math.max(photo.width / photo.height, MIN_ASPECT_RATIO) },
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  photo: { width: '100%', borderRadius: radius.sm, backgroundColor: colors.line },
}));

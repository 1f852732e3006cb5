import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { resolveServerUrl } from '../../device/serverUrl';
import { useBackend } from '../../services/hooks';

interface PostPhotoProps extends Omit<ImageProps, 'source'> {
  url: string;
}

/** Sends the reader's token, without which the server serves no photo of a post. */
export function PostPhoto({ url, ...imageProps }: PostPhotoProps): ReactElement {
  const { authHeaders: headers } = useBackend();
  // In the browser, expo-image fetches again for every new source object with headers.
  const source = useMemo(() => ({ uri: resolveServerUrl(url), headers }), [url, headers]);
  return <Image source={source} {...imageProps} />;
}

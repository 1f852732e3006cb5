import type { CurationSummary } from '@reading-habit/core/curations/contract';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { resolveServerUrl } from '../../device/serverUrl';
import { useBackend } from '../../services/hooks';

/** Memoised, because in the browser expo-image fetches again for every new source with headers. */
export function useCoverSource(curation: CurationSummary | undefined): ImageSource | null {
  const { authHeaders } = useBackend();
  const coverUrl = curation?.coverUrl;
  const headers = curation?.status === 'draft' ? authHeaders : undefined;
  return useMemo(
    () => (coverUrl ? { uri: resolveServerUrl(coverUrl), headers } : null),
    [coverUrl, headers],
  );
}

import type { Curation } from '@reading-habit/core/curations/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { CurationSkeleton } from './CurationSkeleton';
import { messages } from './messages';
import { openCurationList } from './navigation';

interface CurationLoaderProps {
  curationId: string;
  /** Withholds a stale cached copy until its refetch ends, for a form that reads it only once. */
  waitForRefetch?: boolean;
  children: (curation: Curation) => ReactElement;
}

/** Renders `children` with the curation, or a screen for the state that prevents it. */
export function CurationLoader({
  curationId,
  waitForRefetch,
  children,
}: CurationLoaderProps): ReactElement {
  const query = useApiQuery('getCuration', { curationId });
  const isOffline = !useIsOnline();
  const isNotFound = hasErrorCode(query.error, 'not_found');
  const isWaiting = waitForRefetch && query.isFetching && !query.isFetchedAfterMount;
  const [hasRendered, setHasRendered] = useState(false);

  if (query.data && !isNotFound && (hasRendered || !isWaiting)) {
    // From here on, a background refetch must not unmount the form.
    if (!hasRendered) setHasRendered(true);
    return children(query.data);
  }

  function renderState(): ReactElement {
    if (isNotFound) {
      return (
        <EmptyState
          {...messages.notFound}
          action={{ label: messages.browse, onPress: openCurationList }}
        />
      );
    }
    if (query.isError || isOffline) {
      return <ErrorState offline={isOffline} onRetry={() => void query.refetch()} />;
    }
    return <CurationSkeleton />;
  }
  return <Screen title={messages.curation}>{renderState()}</Screen>;
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createQueryFilter } from '../../services/queryKeys';

const POLL_INTERVAL_MS = 700;

/** Refetches the endpoint's queries for as long as an import is being written or undone. */
export function usePollWhileActive(name: 'getImport' | 'listImports', isActive: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isActive) return;
    const interval = setInterval(
      () => void queryClient.invalidateQueries(createQueryFilter(name), { cancelRefetch: false }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [queryClient, name, isActive]);
}

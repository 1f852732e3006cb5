import type { EndpointName } from '@reading-habit/core/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createQueryFilter } from './queryKeys';

/** Refetches the endpoint's queries on mount, and whenever a store's `value` changes. */
export function useInvalidateOnChange(name: EndpointName, value: unknown): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    void queryClient.invalidateQueries(createQueryFilter(name));
  }, [queryClient, name, value]);
}

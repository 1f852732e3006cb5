import type { ApiInput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import type { QueryFilters } from '@tanstack/react-query';

/** Every query's key. The namespace keeps one account's responses from another. */
export type ApiQueryKey = readonly [
  name: EndpointName,
  input: object,
  scope: { namespace: string; isPaged: boolean },
];

/** Matches the cached queries of an endpoint whose input includes `input`. */
export function createQueryFilter<Name extends EndpointName>(
  name: Name,
  input: Partial<ApiInput<Name>> = {},
): QueryFilters {
  return { queryKey: [name, input] };
}

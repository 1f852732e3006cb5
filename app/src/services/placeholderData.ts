import { hashKey, type QueryKey } from '@tanstack/react-query';
import { GUEST_NAMESPACE } from './backend';
import type { ApiQueryKey } from './queryKeys';

type PlaceholderFunction = <Data>(
  previousData: Data | undefined,
  previousQuery: { queryKey: QueryKey } | undefined,
) => Data | undefined;

/**
 * Keeps showing a guest's response while the same request reloads for the reader who signed in.
 * Otherwise the screen under sign-in would return to its skeleton and lose what was typed there.
 */
export function keepGuestData([name, input]: ApiQueryKey): PlaceholderFunction {
  return (previousData, previousQuery) => {
    if (!previousQuery) return undefined;
    const [previousName, previousInput, { namespace }] = previousQuery.queryKey as ApiQueryKey;
    const isSameRequest = hashKey([previousName, previousInput]) === hashKey([name, input]);
    return isSameRequest && namespace === GUEST_NAMESPACE ? previousData : undefined;
  };
}

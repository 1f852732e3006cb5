import {
  callEndpoint,
  type ApiInput,
  type ApiOutput,
  type RequestOptions,
} from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { useBackend, useReader } from './hooks';

/** The returned function first syncs any book in its input that only this device knows. */
export function useCallEndpoint<Name extends EndpointName>(
  name: Name,
): (input: ApiInput<Name>, options?: RequestOptions) => Promise<ApiOutput<Name>> {
  const { api } = useBackend();
  const logStore = useReader()?.logStore;
  return async (input, options) => {
    await logStore?.privateBookEditor.syncReferencedBooks(input);
    return callEndpoint(api, name, input, options);
  };
}

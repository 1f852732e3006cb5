import assert from 'node:assert/strict';
import { createApiClient, type ApiClient, type ClientOptions } from '@reading-habit/core/client';
import { contract, type EndpointName } from '@reading-habit/core/contract';
import { listErrorCodes, type Endpoint } from '@reading-habit/core/endpoint';
import { ApiError } from '@reading-habit/core/errors';
import * as v from 'valibot';

type ClientMethod = (...args: unknown[]) => Promise<unknown>;

// fetch creates objects outside jest's realm, and a strict comparison checks prototypes.
const cloneJson = (value: unknown) => JSON.parse(JSON.stringify(value));

function addContractChecks(name: EndpointName, method: ClientMethod): ClientMethod {
  const endpoint: Endpoint = contract[name];
  return async (...args) => {
    const output = await method(...args).catch((error) => {
      if (error instanceof ApiError && !listErrorCodes(endpoint).includes(error.code)) {
        throw new Error(`${name} returned undeclared error ${error.code}: ${error.message}`);
      }
      throw error;
    });
    // Parsing strips undeclared fields, so a leaked column makes the two values differ.
    if (endpoint.output) {
      assert.deepEqual(cloneJson(output), cloneJson(v.parse(endpoint.output, output)));
    }
    return output;
  };
}

/** Returns the app's client, extended to throw on any response that the contract does not declare. */
export function createCheckedClient(options: ClientOptions) {
  const methods = Object.entries(createApiClient(options)).map(([name, method]) => [
    name,
    addContractChecks(name as EndpointName, method as ClientMethod),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

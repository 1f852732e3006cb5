import type { ApiInput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import type { TestReader, TestServer } from '../../support/testServer';

/** Put it in every private text of the owner. No response to anyone else may hold it. */
export const PRIVATE_TEXT = 'private-to-the-owner';

/** How an endpoint answers someone who aims it at another reader's data. */
export interface AccessCase<Name extends EndpointName = EndpointName> {
  /** Creates the owner's data, and returns a valid input that refers to it. */
  createInput?(owner: TestReader, server: TestServer): ApiInput<Name> | Promise<ApiInput<Name>>;
  createFile?(): Buffer | Promise<Buffer>;
  /** What another reader gets, and a guest too where the endpoint admits guests. */
  expectedStatus: number;
  /** Overrides `expectedStatus` for a guest. */
  expectedGuestStatus?: number;
  /** The request is meant to change rows of the owner, such as a like count. */
  changesOwnerRows?: true;
}

export type AccessCases = { [Name in EndpointName]?: AccessCase<Name> };

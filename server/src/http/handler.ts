import type { Readable } from 'node:stream';
import type { Endpoint, Endpoints } from '@reading-habit/core/endpoint';
import type * as v from 'valibot';
import type { Viewer } from '../auth/sessions';
import type { Context } from '../context';

/** What the handler of a `download` endpoint returns. */
export interface FileResponse {
  /** Null responds with 204. */
  body: Buffer | Readable | null;
  /** Makes a browser save the file instead of showing it. */
  fileName?: string;
  /** Defaults to `no-store`. */
  cacheControl?: string;
}

/** A request that has passed the endpoint's access check, rate limit and validation. */
export interface HandlerRequest<E extends Endpoint> {
  input: v.InferOutput<E['input']>;
  viewer: E['access'] extends 'guest' ? Viewer | null : Viewer;
  file: E extends { upload: true } ? Buffer : undefined;
  clientAddress: string;
}

type HandlerResult<E extends Endpoint> = E extends { download: string }
  ? Promise<FileResponse>
  : E extends { output: infer Output extends v.GenericSchema }
    ? Promise<v.InferOutput<Output>>
    : Promise<void>;

export type Handlers<Group extends Endpoints> = {
  [Name in keyof Group]: (
    context: Context,
    request: HandlerRequest<Group[Name]>,
  ) => HandlerResult<Group[Name]>;
};

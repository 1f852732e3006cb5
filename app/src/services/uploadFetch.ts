import type { FetchFunction } from '@reading-habit/core/client';

/** Returns a transport over XMLHttpRequest, because `fetch` does not report upload progress. */
export function createUploadFetch(onProgress: (percent: number) => void): FetchFunction {
  return (url, { method = 'POST', headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress((loaded / total) * 100);
      request.onload = () =>
        resolve(new Response(request.responseText, { status: request.status }));
      request.onerror = () => reject(new Error(`Upload to ${url} failed`));
      // React Native reports the system's own socket timeout this way, and not as an error.
      request.ontimeout = () => reject(new Error(`Upload to ${url} timed out`));
      request.onabort = () => reject(new Error(`Upload to ${url} was aborted`));
      signal?.addEventListener('abort', () => request.abort());
      request.send(body as XMLHttpRequestBodyInit);
    });
}

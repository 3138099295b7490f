import type { AxiosRequestConfig } from 'axios';

import { sendRequest } from './http';
import type { paths } from './schema';
import { withAccessToken } from './session';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type OptionsOf<Operation> = (Operation extends { parameters: infer Parameters }
  ? Parameters
  : never) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown) &
  Pick<RequestOptions, 'signal' | 'timeoutMs'>;

type ResponseOf<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

interface RequestOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function createConfig(method: Method, path: string, options: RequestOptions): AxiosRequestConfig {
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(options.path?.[name] ?? ''),
  );
  return {
    method,
    url,
    params: options.query,
    data: options.body,
    signal: options.signal,
    timeout: options.timeoutMs,
  };
}

/** Sends `config` with the access token, refreshing the token once if the server refuses it. */
export function sendAuthenticatedRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  return withAccessToken((accessToken) =>
    sendRequest<Body>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    }),
  );
}

/** Calls an operation of openapi.yaml. Every path outside `/auth/` carries the access token. */
export function callApi<M extends Method, P extends PathWith<M>>(
  method: M,
  path: P,
  options: OptionsOf<paths[P][M]>,
): Promise<ResponseOf<paths[P][M]>> {
  const config = createConfig(method, path, options as RequestOptions);
  return path.startsWith('/auth/') ? sendRequest(config) : sendAuthenticatedRequest(config);
}

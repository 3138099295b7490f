import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { http, setApiUrl } from '../src/api/http';
import type { Problem, ProblemCode } from '../src/api/types';

export interface RecordedRequest {
  /** The method and the path, such as `GET /credits`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: string | undefined;
}

class FailureResponse {
  constructor(readonly problem: Problem | null) {}
}

/** A response that fails like a request without a network. */
export const OFFLINE = new FailureResponse(null);

export function createProblem(status: number, code: ProblemCode, extra?: Partial<Problem>): object {
  return new FailureResponse({ title: code, status, code, ...extra });
}

type Responder = (request: RecordedRequest) => unknown;
export type Routes = Record<string, Responder | object | null>;

export interface FakeApi {
  /** Tests may replace an entry while the app runs. */
  routes: Routes;
  /** Returns the requests made to `route`, oldest first. */
  getRequests(route: string): RecordedRequest[];
}

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.get('Authorization')?.toString(),
  };
}

/**
 * Answers the app's requests from `routes`, keyed like `GET /credits`. A value is a JSON body,
 * null for 204, `createProblem(...)`, `OFFLINE`, or a function that returns one of these.
 * A route that is not listed answers 404.
 */
export function installFakeApi(routes: Routes): FakeApi {
  const requests: RecordedRequest[] = [];
  setApiUrl('http://api.test');
  http.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = recordRequest(config);
    requests.push(request);
    const entry = request.route in routes ? routes[request.route] : createProblem(404, 'not_found');
    const data: unknown = typeof entry === 'function' ? await entry(request) : entry;
    const response = { config, headers: {}, statusText: '' };
    if (!(data instanceof FailureResponse)) {
      return { ...response, status: data === null ? 204 : 200, data };
    }
    if (!data.problem) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    throw new AxiosError(data.problem.code, AxiosError.ERR_BAD_REQUEST, config, undefined, {
      ...response,
      status: data.problem.status,
      data: data.problem,
    });
  };
  return { routes, getRequests: (route) => requests.filter((request) => request.route === route) };
}

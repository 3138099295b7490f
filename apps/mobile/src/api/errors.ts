import type { FieldError, Problem, ProblemCode } from './types';

/** `offline` stands for every request that the API did not answer, timeouts included. */
export type ApiErrorCode = ProblemCode | 'offline';

const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The server's document, with `offset`, `creditKind` and `retryAfterSec` where they apply. */
  readonly problem: Problem | undefined;

  constructor(code: ApiErrorCode, problem?: Problem) {
    super(problem?.detail ? `${code}: ${problem.detail}` : code);
    this.name = 'ApiError';
    this.code = code;
    this.problem = problem;
  }

  get fieldErrors(): FieldError[] {
    return this.problem?.errors ?? [];
  }
}

/** Reports whether `error` is an ApiError and, if `codes` are given, has one of them. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** Reports whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isApiError(error, 'offline', 'internal');
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
}

/** Converts an error response. `body` is not a problem document when a proxy answered. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isProblem(body)) {
    return new ApiError(body.code, body);
  }
  return new ApiError(GATEWAY_STATUSES.includes(status) ? 'offline' : 'internal');
}

import type { ErrorCode, ErrorResponse } from './api';

const HTTP_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** Thrown by a server to answer a request with `body`. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(body: ErrorResponse, options?: ErrorOptions) {
    super(body.message, options);
    this.name = 'RequestError';
    this.status = HTTP_STATUSES[body.code];
    this.body = body;
  }
}

export const ERROR_RESPONSES = {
  malformedJson: {
    code: 'invalid_request',
    message: 'body must be valid JSON',
  },
  codeIncorrect: { code: 'code_incorrect', message: 'code is incorrect' },
  codeExpired: {
    code: 'code_expired',
    message: 'code is expired, already used or out of attempts',
  },
  invalidAccessToken: {
    code: 'unauthorized',
    message: 'Authorization must be "Bearer <token>" with an unexpired token',
  },
  invalidRefreshToken: {
    code: 'unauthorized',
    message: 'refreshToken is unknown or expired',
  },
  routeNotFound: {
    code: 'not_found',
    message: 'method and path match no route',
  },
  photoNotFound: {
    code: 'not_found',
    message: 'remoteKey matches no photo of this account',
  },
  notJpeg: {
    code: 'unsupported_media_type',
    message: 'body must be a JPEG image',
  },
  tooManyCodes: {
    code: 'rate_limited',
    message: 'email or client IP has reached its hourly limit of codes',
  },
} satisfies Record<string, ErrorResponse>;

export function createBodySizeError(maxBytes: number): RequestError {
  return new RequestError({
    code: 'payload_too_large',
    message: `body must be at most ${maxBytes} bytes`,
  });
}

export function createContentTypeError(expectedType: string): RequestError {
  return new RequestError({
    code: 'unsupported_media_type',
    message: `Content-Type must be ${expectedType}`,
  });
}

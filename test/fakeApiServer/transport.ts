import type { ErrorCode } from '../../protocol/api';
import {
  createBodySizeError,
  createContentTypeError,
  ERROR_RESPONSES,
  RequestError,
} from '../../protocol/errors';
import { JPEG_CONTENT_TYPE } from '../../protocol/jpeg';
import { MAX_JSON_BODY_BYTES } from '../../protocol/limits';
import {
  createErrorResponse,
  findRoute,
  JSON_ROUTES,
  type FakeRequest,
  type FakeResponse,
  type RequestHandler,
  type Route,
} from './routes';

const JSON_CONTENT_TYPE = 'application/json';

/**
 * - `delay` handles the request at once and holds its response for `delayMs`.
 * - `dropRequest` resets the connection before the request is handled.
 * - `dropResponse` resets it after.
 * - `refuse` answers with the error `code`, by default `unavailable` (503).
 */
export type Fault = (
  | { type: 'delay'; delayMs: number }
  | { type: 'dropRequest' }
  | { type: 'dropResponse' }
  | { type: 'refuse'; code?: ErrorCode }
) & {
  /** Default: every route. */
  route?: Route;
  /** How many requests are affected. Default: all, until `clearFaults`. */
  requestCount?: number;
};

export type EncodedBody = string | Uint8Array;

interface EncodedResponse {
  status: number;
  headers: Record<string, string>;
  body: EncodedBody;
  delayMs: number;
}

/** Returns null when the connection is reset. */
export type EncodedRequestHandler = (
  request: FakeRequest<EncodedBody>,
) => EncodedResponse | null;

export interface LoggedRequest extends FakeRequest<EncodedBody> {
  route: Route | undefined;
}

function parseJsonBody({ headers, body = '' }: LoggedRequest): unknown {
  if (!headers?.['content-type']?.startsWith(JSON_CONTENT_TYPE)) {
    throw createContentTypeError(JSON_CONTENT_TYPE);
  }
  if (Buffer.byteLength(body) > MAX_JSON_BODY_BYTES) {
    throw createBodySizeError(MAX_JSON_BODY_BYTES);
  }
  try {
    return JSON.parse(
      typeof body === 'string' ? body : Buffer.from(body).toString(),
    );
  } catch {
    throw new RequestError(ERROR_RESPONSES.malformedJson);
  }
}

function encodeBody(body: unknown): Pick<EncodedResponse, 'headers' | 'body'> {
  if (body === undefined) {
    return { headers: {}, body: '' };
  }
  return body instanceof Uint8Array
    ? { headers: { 'content-type': JPEG_CONTENT_TYPE }, body }
    : {
        headers: { 'content-type': JSON_CONTENT_TYPE },
        body: JSON.stringify(body),
      };
}

/** What the axios adapter and the HTTP listener share: JSON encoding, faults and the request log. */
export function createTransport(handleRequest: RequestHandler) {
  const requestLog: LoggedRequest[] = [];
  let faults: (Fault & { requestCount: number })[] = [];

  function consumeFault(requestRoute: Route | undefined): Fault | undefined {
    const fault = faults.find(
      ({ route, requestCount }) =>
        requestCount > 0 && (route === undefined || route === requestRoute),
    );
    if (fault) {
      fault.requestCount -= 1;
    }
    return fault;
  }

  function getResponse(request: LoggedRequest, fault?: Fault): FakeResponse {
    try {
      if (fault?.type === 'refuse') {
        throw new RequestError({
          code: fault.code ?? 'unavailable',
          message: 'request refused by an injected fault',
        });
      }
      const isJsonRoute = JSON_ROUTES.some(route => route === request.route);
      return handleRequest({
        method: request.method,
        path: request.path,
        headers: request.headers,
        // A getter, so that the token is checked before the body, as on the real server.
        get body() {
          return isJsonRoute ? parseJsonBody(request) : request.body;
        },
      });
    } catch (error) {
      return createErrorResponse(error);
    }
  }

  const handleEncodedRequest: EncodedRequestHandler = encodedRequest => {
    const request = { ...encodedRequest, route: findRoute(encodedRequest) };
    requestLog.push(request);

    const fault = consumeFault(request.route);
    if (fault?.type === 'dropRequest') {
      return null;
    }
    const { status, body } = getResponse(request, fault);
    if (fault?.type === 'dropResponse') {
      return null;
    }
    const delayMs = fault?.type === 'delay' ? fault.delayMs : 0;
    return { status, ...encodeBody(body), delayMs };
  };

  return {
    requestLog,
    handleEncodedRequest,
    addFault(fault: Fault): void {
      faults.push({ ...fault, requestCount: fault.requestCount ?? Infinity });
    },
    clearFaults(): void {
      faults = [];
    },
  };
}

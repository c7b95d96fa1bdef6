import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  createBodySizeError,
  createContentTypeError,
  ERROR_RESPONSES,
  RequestError,
} from '../protocol/errors';
import { MAX_JSON_BODY_BYTES } from '../protocol/limits';

function toRequestError(error: FastifyError | RequestError): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  switch (error.code) {
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new RequestError(ERROR_RESPONSES.malformedJson);
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return createBodySizeError(MAX_JSON_BODY_BYTES);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return createContentTypeError('application/json');
    case 'ECONNRESET':
      return new RequestError({
        code: 'invalid_request',
        message: 'body ended before it was complete',
      });
  }
  return error.statusCode !== undefined && error.statusCode < 500
    ? new RequestError({ code: 'invalid_request', message: error.message })
    : new RequestError(
        { code: 'internal_error', message: 'internal server error' },
        { cause: error },
      );
}

/** Answers every failure with an ErrorResponse, and logs the ones that the operator can act on. */
export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, cause } = toRequestError(error);
  if (cause !== undefined) {
    request.log.error({ err: cause }, body.message);
  }
  reply.status(status).send(body);
}

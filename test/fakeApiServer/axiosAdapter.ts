import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { EncodedBody, EncodedRequestHandler } from './transport';

/** Rejects as axios does when `config.timeout` elapses or `config.signal` aborts first. */
function waitForResponse(
  config: InternalAxiosRequestConfig,
  delayMs: number,
): Promise<void> {
  const timeoutMs = config.timeout || Infinity;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(handleTimer, Math.min(delayMs, timeoutMs));
    config.signal?.addEventListener?.('abort', handleAbort);

    function handleTimer(): void {
      config.signal?.removeEventListener?.('abort', handleAbort);
      if (delayMs < timeoutMs) {
        resolve();
      } else {
        const message = `timeout of ${timeoutMs}ms exceeded`;
        reject(new AxiosError(message, AxiosError.ECONNABORTED, config));
      }
    }

    function handleAbort(): void {
      clearTimeout(timer);
      reject(new CanceledError());
    }
  });
}

function toArrayBuffer(body: EncodedBody): ArrayBuffer {
  return new Uint8Array(typeof body === 'string' ? Buffer.from(body) : body)
    .buffer;
}

/** Uses a timer only for a delayed response, so other requests complete under fake timers. */
export function createAxiosAdapter(
  handleEncodedRequest: EncodedRequestHandler,
): AxiosAdapter {
  return async config => {
    const { method = 'get', url = '', data } = config;
    const result = handleEncodedRequest({
      method: method.toUpperCase(),
      path: url.startsWith('/') ? url : new URL(url, config.baseURL).pathname,
      headers: {
        authorization: config.headers.get('authorization')?.toString(),
        'content-type': config.headers.get('content-type')?.toString(),
      },
      body: typeof data === 'string' ? data : new Uint8Array(data ?? []),
    });
    if (result === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, headers, body, delayMs } = result;
    if (delayMs > 0) {
      await waitForResponse(config, delayMs);
    }
    const response = {
      status,
      statusText: '',
      headers,
      config,
      data:
        config.responseType === 'arraybuffer'
          ? toArrayBuffer(body)
          : body.toString(),
    };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Request failed with status code ${status}`,
        status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}

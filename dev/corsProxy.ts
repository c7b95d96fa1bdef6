import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createProxyServer } from 'http-proxy-3';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface CorsProxy {
  url: string;
  close: () => void;
}

/** Lets a page on this machine call `apiUrl`. A phone has no origin, so the server sends no CORS headers. */
export async function startCorsProxy(
  apiUrl: string,
  port: number,
): Promise<CorsProxy> {
  const proxy = createProxyServer({ target: apiUrl });
  const server = createServer((request, response) => {
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Methods', '*');
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    }
    if (request.method === 'OPTIONS') {
      response.end();
    } else {
      proxy.web(request, response, {}, () => response.destroy());
    }
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

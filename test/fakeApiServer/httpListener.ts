import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { EncodedRequestHandler } from './transport';

export interface HttpListener {
  url: string;
  close(): Promise<void>;
}

export async function startHttpListener(
  handleEncodedRequest: EncodedRequestHandler,
  port: number,
): Promise<HttpListener> {
  const server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', chunk => chunks.push(chunk));
    request.on('end', () => {
      const result = handleEncodedRequest({
        method: request.method!,
        path: request.url!,
        headers: request.headers,
        body: Buffer.concat(chunks),
      });
      if (result === null) {
        response.destroy();
        return;
      }

      const sendResponse = () =>
        response.writeHead(result.status, result.headers).end(result.body);
      if (result.delayMs === 0) {
        sendResponse();
      } else {
        const timer = setTimeout(sendResponse, result.delayMs);
        response.on('close', () => clearTimeout(timer));
      }
    });
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

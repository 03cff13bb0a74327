import {once} from 'node:events';
import {type RequestListener, createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** An open port whose handler is set later, so that the handler can be configured with its own URL. */
export interface HttpListener {
  url: string;
  /** While the handler is null, every connection is reset. */
  setHandler(handler: RequestListener | null): void;
  close(): Promise<void>;
}

/** Port 0 selects a free port. */
export async function openHttpListener(
  port = 0,
  host = LOOPBACK_HOST,
): Promise<HttpListener> {
  let currentHandler: RequestListener | null = null;
  // Without a keep-alive timeout, the server never closes a socket that a client is about to reuse.
  const server = createServer({keepAliveTimeout: 0}, (request, response) => {
    if (currentHandler) {
      currentHandler(request, response);
    } else {
      request.socket.destroy();
    }
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    setHandler: handler => {
      currentHandler = handler;
    },
    close: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

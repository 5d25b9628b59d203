import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `requestListener` on a free loopback port. */
export async function startHttpServer(requestListener) {
  const server = createServer(requestListener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}

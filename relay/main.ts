import { once } from 'node:events';
import { createServer } from 'node:http';

import { createRelayApp } from './app';
import { parseConfig } from './config';

async function startRelay(): Promise<void> {
  const { port, host, ...relayConfig } = parseConfig(process.env);
  const server = createServer(createRelayApp(relayConfig, console.log)).listen(port, host);
  await once(server, 'listening');
  console.log(`Feedback relay listening: ${JSON.stringify(server.address())}`);
  // Requests in progress complete, so that a restart causes no duplicate mail.
  process.once('SIGTERM', () => server.close());
}

startRelay().catch((error: Error) => {
  console.error(`The feedback relay cannot start: ${error.message}`);
  process.exitCode = 1;
});

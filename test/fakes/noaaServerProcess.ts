import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_SCRIPT = `
  require('./dev/noaa/server.ts').startFakeNoaaServer(0).then(({ port }) => process.send(port));
  process.on('disconnect', () => process.exit());
`;

/** Runs dev/noaa on a free port in a child process, because Jest cannot load its database. */
export async function startNoaaServerProcess() {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', '--eval', SERVER_SCRIPT], {
    cwd: path.join(__dirname, '../..'),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [port] = await once(child, 'message');
  return {
    url: `http://127.0.0.1:${port}`,
    async close() {
      child.kill();
      await once(child, 'exit');
    },
  };
}

import path from 'node:path';

import concurrently from 'concurrently';

import { METRO_PORT } from './ports';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Disables the React Native DevTools download and Bonjour, which EXPO_OFFLINE does not.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

console.log(`Fairtide preview: http://localhost:${METRO_PORT} (Ctrl-C stops it)`);

// The children get no terminal, so Expo shows no prompt. When either ends, so does the other.
const { result } = concurrently(
  [
    { name: 'fakes', command: 'tsx dev/startServices.ts' },
    { name: 'metro', command: `expo start dev --web --port ${METRO_PORT}`, env: EXPO_ENVIRONMENT },
  ],
  // NativeWind resolves its paths against the working directory.
  { cwd: path.dirname(__dirname), killOthersOn: ['failure', 'success'], prefix: 'name' },
);

result.catch(() => {
  process.exitCode = 1;
});

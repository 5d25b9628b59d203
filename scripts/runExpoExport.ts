import { execFileSync } from 'node:child_process';

/** Runs `expo export` offline with `options`. No Metro may run in the same checkout. */
export function runExpoExport(options: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

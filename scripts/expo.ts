import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP_DIR } from './paths';

export const fromApp = createRequire(join(APP_DIR, 'package.json'));

/** Expo's command line, with its telemetry off. */
export const spawnExpo = (args: string[], env: NodeJS.ProcessEnv, stdio: StdioOptions): ChildProcess =>
  spawn(process.execPath, [fromApp.resolve('expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });

/** Quiet unless it fails. It calls no hosted service. */
export function exportApp(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const settings = { NODE_ENV: 'production', EXPO_OFFLINE: '1', ...env };
  const expo = spawnExpo(['export', ...args], settings, ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [expo.stdout, expo.stderr])
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  return new Promise((resolve, reject) => {
    expo.on('error', reject);
    expo.on('close', (code) =>
      code === 0 ? resolve() : reject(new Error(`expo export failed:\n${output}`)),
    );
  });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { temporaryFolder } from '../../../apps/server/src/testing/server';

export type Env = Record<string, string>;

/** A Node process that sees only these settings, and does not outlive its test. */
export function startNode(args: string[], env: Env, cwd: string) {
  const child = spawn(process.execPath, args, { env, cwd });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const)
    child[name].setEncoding('utf8').on('data', (chunk) => (output[name] += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  const kill = (signal: NodeJS.Signals) => (child.kill(signal), ended);
  onTestFinished(async () => void (await kill('SIGKILL')));

  /** The first loopback address that it prints. */
  const address = () =>
    new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const url = /(http:\/\/127\.0\.0\.1:\d+)\s/.exec(output.stdout)?.[1];
        if (url) resolve(url);
      });
      void ended.then(() => reject(new Error(`It ended before it listened: ${output.stderr}`)));
    });
  return { output, ended, kill, address };
}

export async function listening(started: ReturnType<typeof startNode>) {
  return { ...started, url: await started.address() };
}

/** An operator's installation: a folder, a database in it, and the command line. */
export function install(settings: Env = {}) {
  const folder = temporaryFolder();
  const env = {
    DATABASE_URL: join(folder, 'fares.db'),
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...settings,
  };
  const start = (args: string[], changes?: Env) =>
    startNode([inject('cliBundle'), ...args], { ...env, ...changes }, folder);
  const run = (args: string[], changes?: Env) => start(args, changes).ended;

  return {
    folder,
    env,
    start,
    run,
    serve: (changes?: Env) => listening(start(['serve'], changes)),
    async check(changes?: Env) {
      const { code, stdout, stderr } = await run(['check', '--json'], changes);
      if (code !== 0) throw new Error(`check ended with ${code}: ${stderr}`);
      return JSON.parse(stdout);
    },
  };
}
export type Installation = ReturnType<typeof install>;

export const linesOf = (text: string): string[] => text.split('\n').filter(Boolean);

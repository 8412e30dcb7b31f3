import { messageOf } from '../../errors';
import { createHttpProvider } from '../../source/httpProvider';
import { SlowDownError, type FareProvider } from '../../source/provider';
import type { Rates } from '../../source/rates';
import { createTimeLimits } from '../../source/timeLimits';
import type { Settings } from '../../settings';

const MAX_LINES_A_QUESTION = 10;

export interface Findings {
  breach(text: string): void;
  /** Allowed by the contract, but worth knowing. */
  note(text: string): void;
}

/** Puts questions to a gateway through the server's own client, and prints a line for each finding. */
export function createProbe(url: string, settings: Settings, print: (line: string) => void) {
  const provider = createHttpProvider(url, settings.FARE_PROVIDER_TOKEN, Date.now);
  const time = createTimeLimits(settings.FARE_PROVIDER_TIMEOUT_MS, new AbortController().signal);

  const probe = {
    breaches: 0,
    rates: undefined as Rates | undefined,

    /** Asking in quick succession may earn a fair 429, so that is waited out once. */
    call(send: (provider: FareProvider, signal: AbortSignal) => Promise<unknown>): Promise<unknown> {
      const attempt = () =>
        time.sitOutPause('check').then(() => time.send((signal) => send(provider, signal)));
      return attempt().catch((error: unknown) => {
        if (error instanceof SlowDownError) return attempt();
        throw error;
      });
    },

    /** Whatever `examine` throws is a breach too, and leaves no result. */
    async ask<Result>(question: string, examine: (found: Findings) => Promise<Result>) {
      const counts = new Map<string, number>();
      const add = (kind: string) => (text: string) => {
        const line = `${kind.padEnd(6)} ${question}: ${text.replace(/\p{Cc}+/gu, ' ')}`;
        if (kind === 'BREACH' && !counts.has(line)) probe.breaches += 1;
        counts.set(line, (counts.get(line) ?? 0) + 1);
      };
      const found = { breach: add('BREACH'), note: add('note') };
      const result = await examine(found).catch((error: unknown) => void found.breach(messageOf(error)));
      const lines = [...counts].map(([line, count]) => (count > 1 ? `${line} (${count} times)` : line));
      if (lines.length === 0) print(`ok     ${question}`);
      for (const line of lines.slice(0, MAX_LINES_A_QUESTION)) print(line);
      if (lines.length > MAX_LINES_A_QUESTION)
        print(`       and ${lines.length - MAX_LINES_A_QUESTION} more`);
      return result;
    },
  };
  return probe;
}
export type Probe = ReturnType<typeof createProbe>;

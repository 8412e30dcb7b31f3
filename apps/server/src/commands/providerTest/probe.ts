import { messageOf, OperatorError, StorageError } from '../../errors';
import { createHttpProvider } from '../../source/httpProvider';
import { NotOfferedError, SlowDownError, type FareProvider } from '../../source/provider';
import type { Quota } from '../../source/quota';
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
export function createProbe(
  url: string,
  settings: Settings,
  quota: Quota | null,
  print: (line: string) => void,
) {
  const provider = createHttpProvider(url, settings.FARE_PROVIDER_TOKEN, Date.now);
  const time = createTimeLimits(settings.FARE_PROVIDER_TIMEOUT_MS, new AbortController().signal);

  /** Asking in quick succession may earn a fair 429, so that is waited out once. */
  function withOneRetry(send: () => Promise<unknown>): Promise<unknown> {
    const attempt = () => time.sitOutPause('check').then(send);
    return attempt().catch((error: unknown) => {
      if (error instanceof SlowDownError) return attempt();
      throw error;
    });
  }

  const probe = {
    breaches: 0,
    rates: undefined as Rates | undefined,
    fetchRates: () => withOneRetry(() => time.send((signal) => provider.rates(signal))),

    /** A call for fares, which counts toward the daily limit. */
    call: (send: (provider: FareProvider, signal: AbortSignal) => Promise<unknown>) =>
      withOneRetry(async () => {
        if (quota && !(await quota.take('confirm'))) {
          throw new OperatorError("The test stops here: today's FARE_PROVIDER_CALLS_PER_DAY are spent.");
        }
        return time.send((signal) => send(provider, signal));
      }),

    /** What `examine` throws is a breach too, and leaves no result. With `ifAbsent`, a 404 is only that note. */
    async ask<Result>(question: string, examine: (found: Findings) => Promise<Result>, ifAbsent?: string) {
      const counts = new Map<string, number>();
      const add = (kind: string) => (text: string) => {
        const line = `${kind.padEnd(6)} ${question}: ${text.replace(/\p{Cc}+/gu, ' ')}`;
        if (kind === 'BREACH' && !counts.has(line)) probe.breaches += 1;
        counts.set(line, (counts.get(line) ?? 0) + 1);
      };
      const found = { breach: add('BREACH'), note: add('note') };
      const result = await examine(found).catch((error: unknown) => {
        if (error instanceof OperatorError || error instanceof StorageError) throw error;
        if (ifAbsent && error instanceof NotOfferedError) found.note(`not offered, so ${ifAbsent}`);
        else found.breach(messageOf(error));
        return undefined;
      });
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

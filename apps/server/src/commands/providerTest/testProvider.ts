import { addDays } from '@fpt/core/dates';
import { airportCodesSchema, todayAt } from '@fpt/core/trips';
import { OperatorError } from '../../errors';
import type { Settings } from '../../settings';
import { askCalendar, askExplore, askRates } from './priceLists';
import { createProbe } from './probe';
import { askSearches } from './searches';

const DAYS_AHEAD = 21;

function readAirports(option: string, list: string): string[] {
  const { data, error } = airportCodesSchema.safeParse(list.split(','));
  if (error) throw new OperatorError(`${option}: ${error.issues[0]!.message}`);
  return data;
}

/** Reads the gateway's replies with the server's own readers, so the two cannot disagree. */
export async function testProvider(
  settings: Settings,
  airports: { origins: string; dests: string },
  print: (line: string) => void = console.log,
): Promise<void> {
  const url = settings.FARE_PROVIDER_URL;
  if (!url)
    throw new OperatorError('There is no fare gateway to test. Set FARE_PROVIDER_URL to its address.');
  const origins = readAirports('--origins', airports.origins);
  const dests = readAirports('--dests', airports.dests);
  if (origins.some((code) => dests.includes(code)))
    throw new OperatorError('--origins and --dests must share no airport.');

  const probe = createProbe(url, settings, print);
  const firstDay = addDays(todayAt(origins[0], Date.now()), DAYS_AHEAD);
  await askRates(probe);
  await askSearches(probe, origins, dests, firstDay);
  await askCalendar(probe, origins[0]!, dests[0]!, firstDay);
  await askExplore(probe, origins[0]!);

  const { breaches } = probe;
  if (breaches > 0)
    throw new OperatorError(
      `${breaches} ${breaches === 1 ? 'breach' : 'breaches'} of the contract in docs/fare-gateway.md.`,
    );
  print('The gateway keeps to the contract in these answers.');
}

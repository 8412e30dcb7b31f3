import { existsSync } from 'node:fs';
import { addDays } from '@fpt/core/dates';
import { airportCodesSchema, todayAt } from '@fpt/core/trips';
import { openWithoutUpgrade } from '../../db/open';
import { OperatorError } from '../../errors';
import type { Settings } from '../../settings';
import { createQuota } from '../../source/quota';
import { shapeOf } from '../../source/shape';
import { describeCost } from './cost';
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

  const shape = shapeOf(settings);
  // The daily limit is counted in the database, so only then is a new one worth making.
  const hasDatabase = shape.callsPerDay !== null || existsSync(settings.DATABASE_URL);
  const db = hasDatabase ? await openWithoutUpgrade(settings.DATABASE_URL) : undefined;
  const quota = db && shape.callsPerDay !== null ? createQuota(db, Date.now, shape.callsPerDay) : null;
  const probe = createProbe(url, settings, quota, print);
  try {
    const firstDay = addDays(todayAt(origins[0], Date.now()), DAYS_AHEAD);
    await askRates(probe);
    await askSearches(probe, shape, { origins, dests }, firstDay);
    await askCalendar(probe, origins[0]!, dests[0]!, firstDay);
    await askExplore(probe, origins[0]!);
    if (hasDatabase && !db)
      print(
        'The database is from an older release. Start the server once, and this test will count the calls of its alerts.',
      );
    else print(await describeCost(db, shape, settings.CHECK_INTERVAL_MINUTES));
  } finally {
    await db?.destroy();
  }

  const { breaches } = probe;
  if (breaches > 0)
    throw new OperatorError(
      `${breaches} ${breaches === 1 ? 'breach' : 'breaches'} of the contract in docs/fare-gateway.md.`,
    );
  print('The gateway keeps to the contract in these answers.');
}

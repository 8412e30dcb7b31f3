#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { backup } from './commands/backup';
import { check } from './commands/check';
import { grantPremium, lapsePremium } from './commands/premium';
import { testProvider } from './commands/providerTest/testProvider';
import { withServices } from './commands/withServices';
import { OperatorError } from './errors';
import { loadSettings } from './settings';

// The bundle sits as deep as this file, so one path serves the checkout and the installed package.
const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
const onExistingDatabase = { createsDatabase: false };

const program = new Command('flight-price-tracker')
  .description('Watches flight fares. Settings come from the environment or a .env file.')
  .version(version);

program
  .command('serve')
  .description('run the API, the web app and the scheduled checks')
  .action(async () => {
    // Loaded here so that the other commands start without the web framework.
    const { serve } = await import('./commands/serve');
    await withServices((services) => serve(services, WEB_ROOT));
  });

program
  .command('check')
  .description('run one full check cycle now, pushes included')
  .option('--json', 'print the report as JSON')
  .action(({ json = false }: { json?: boolean }) => withServices((services) => check(services, json)));

const premium = program.command('premium').description("set or end a user's premium");
premium
  .command('grant <USER_ID>')
  .description('make a user premium from now')
  .requiredOption('--days <N>', 'for how many days')
  .action((userId: string, { days }: { days: string }) =>
    withServices((services) => grantPremium(services, userId, days), onExistingDatabase),
  );
premium
  .command('lapse <USER_ID>')
  .description("end a user's premium now")
  .action((userId: string) => withServices((services) => lapsePremium(services, userId), onExistingDatabase));

program
  .command('provider')
  .description('work with the fare gateway')
  .command('test')
  .description('ask the fare gateway a few questions and name each breach of its contract')
  .option('--origins <CODES>', 'airports that it has fares from, with commas between', 'LHR,LGW')
  .option('--dests <CODES>', 'airports that it has fares to', 'BCN,MAD')
  .action((airports: { origins: string; dests: string }) => testProvider(loadSettings(), airports));

program
  .command('backup <FILE>')
  .description('write a consistent copy of the database, also while it is in use')
  .action((file: string) => withServices((services) => backup(services, file), onExistingDatabase));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}

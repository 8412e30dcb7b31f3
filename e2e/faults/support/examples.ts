import { join } from 'node:path';
import { ROOT } from '../../../scripts/paths';
import { listening, startNode, type Env } from './processes';

export const startExample = (name: 'fare-gateway' | 'push-relay', env: Env = {}) =>
  listening(startNode([`${name}.mjs`, '0'], env, join(ROOT, 'docs/examples')));

/** What the example gateway needs of the server. */
export const ONE_DATE = { FARE_PROVIDER_MAX_PAIRS: '1', FARE_PROVIDER_MAX_DAYS: '1' };

export const startRangeGateway = (env: Env = {}) =>
  listening(startNode(['range-gateway.mjs', '0'], env, import.meta.dirname));

import { join } from 'node:path';
import { ROOT } from '../../../scripts/paths';
import { listening, startNode, type Env } from './processes';

export const startExample = (name: 'fare-gateway' | 'push-relay', env: Env = {}) =>
  listening(startNode([`${name}.mjs`, '0'], env, join(ROOT, 'docs/examples')));

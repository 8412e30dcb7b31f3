import { resolve } from 'node:path';
import { buildWeb } from '../../scripts/buildWeb';
import { WEB_BUILD } from '../../scripts/paths';

/** E2E_WEB_ROOT gives a run its own build, so that two can go on side by side. */
export const WEB_ROOT = resolve(process.env.E2E_WEB_ROOT ?? WEB_BUILD);

export const setup = () => buildWeb(WEB_ROOT);

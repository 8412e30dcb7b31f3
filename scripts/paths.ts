import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = join(ROOT, 'apps/mobile');
export const WEB_BUILD = join(APP_DIR, 'dist/web');
export const SERVER_BUNDLE = join(ROOT, 'apps/server/dist/cli.js');

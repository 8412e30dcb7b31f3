import { buildWeb } from './buildWeb';
import { bundleServer } from './bundleServer';

await Promise.all([bundleServer(), buildWeb()]);

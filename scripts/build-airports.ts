// Rebuilds the bundled airport list: npx tsx scripts/build-airports.ts
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { curate } from './airports/curate';
import { pack } from './airports/pack';
import { readSources } from './airports/sources';

const OUTPUT = new URL('../packages/core/src/airports/airports.generated.json', import.meta.url);

const airports = curate(await readSources());
const json = `${JSON.stringify(pack(airports))}\n`;
writeFileSync(OUTPUT, json);

const scheduled = airports.filter((airport) => airport.scheduled).length;
const kilobytes = Math.round(gzipSync(json).length / 1000);
console.log(`Wrote ${airports.length} airports (${scheduled} scheduled), ${kilobytes} KB gzipped.`);

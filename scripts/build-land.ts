// Rebuilds the map's bundled geometry: npx tsx scripts/build-land.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { geoArea, geoContains } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { APP_DIR } from './paths';

const OUTPUT = join(APP_DIR, 'lib/map/land.generated.json');
const STEPS_PER_DEGREE = 20;
const EARTH_RADIUS_KM = 6371;
const ISLAND_KM2 = { least: 200, most: 20_000 };
const ISLAND_POINTS = 10;

function readAtlas(name: 'countries' | 'land', scale: string) {
  const file = createRequire(import.meta.url).resolve(`world-atlas/${name}-${scale}.json`);
  const topology = JSON.parse(readFileSync(file, 'utf8'));
  return feature(topology, topology.objects[name]) as unknown as FeatureCollection<Polygon | MultiPolygon>;
}

/** Outer rings without their closing point. A hole is another country, which has its own ring. */
const outlinesOf = ({ features }: ReturnType<typeof readAtlas>): Position[][] =>
  features
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map(([outer]) => outer!.slice(1));

/** The coarse atlas leaves out Mallorca, Malta and many other islands that people fly to. */
function missingIslands(): Position[][] {
  const coarse = readAtlas('land', '110m');
  return outlinesOf(readAtlas('land', '50m'))
    .filter((ring) => {
      const km2 = geoArea({ type: 'Polygon', coordinates: [[...ring, ring[0]!]] }) * EARTH_RADIUS_KM ** 2;
      return km2 >= ISLAND_KM2.least && km2 <= ISLAND_KM2.most;
    })
    .map((ring) => ring.filter((_, index) => index % Math.ceil(ring.length / ISLAND_POINTS) === 0))
    .filter((ring) => !ring.some(([lon, lat]) => geoContains(coarse, [lon!, lat!])));
}

/** Longitude and latitude in turn, each as the difference from the point before, which compresses well. */
function pack(ring: Position[]): number[] {
  const steps = ring.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((value, index) => value - (steps[index - 2] ?? 0));
}

const rings = [...outlinesOf(readAtlas('countries', '110m')), ...missingIslands()];
const json = `${JSON.stringify({ stepsPerDegree: STEPS_PER_DEGREE, rings: rings.map(pack) })}\n`;
writeFileSync(OUTPUT, json);

const kilobytes = Math.round(gzipSync(json).length / 1000);
console.log(`Wrote ${rings.length} outlines of ${rings.flat().length} points, ${kilobytes} KB gzipped.`);

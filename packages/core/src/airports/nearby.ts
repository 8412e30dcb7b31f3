import { findAirports, scheduledAirports, type Airport } from './catalog';
import { lazy } from './lazy';
import { currentAirportCode } from './renamed';

interface Point {
  lat: number;
  lon: number;
}

interface Neighbour {
  code: string;
  km: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
/** The widest radius that an alert can have. */
const REMEMBERED_KM = 300;

/** The haversine distance. */
export function distanceKm(a: Point, b: Point): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastWest = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = northSouth * northSouth + narrowing * eastWest * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

const nearestFirst = (a: Neighbour, b: Neighbour) => a.km - b.km;

// Only latitude narrows the scan, so the date line and the poles need no special case.
function measureNeighbours(centre: Airport, radiusKm: number): Neighbour[] {
  const reach = radiusKm / KM_PER_DEGREE_OF_LATITUDE + 0.01;
  return scheduledAirports()
    .filter((airport) => Math.abs(airport.lat - centre.lat) <= reach)
    .map((airport) => ({ code: airport.code, km: distanceKm(centre, airport) }))
    .filter(({ km }) => km <= radiusKm)
    .sort(nearestFirst);
}

/** One short list an airport serves every radius, so the memory is bounded by the catalog. */
const remembered = lazy(() => new Map<Airport, Neighbour[]>());

function neighboursWithin(centre: Airport, radiusKm: number): Neighbour[] {
  if (radiusKm > REMEMBERED_KM) return measureNeighbours(centre, radiusKm);
  let neighbours = remembered().get(centre);
  if (!neighbours) remembered().set(centre, (neighbours = measureNeighbours(centre, REMEMBERED_KM)));
  return neighbours.filter(({ km }) => km <= radiusKm);
}

/** The picked codes, then every scheduled airport within the radius of any of them, nearest first. */
export function withNearby(codes: readonly string[], radiusKm: number | null | undefined): string[] {
  const covered = new Set(codes.map(currentAirportCode));
  if (!radiusKm) return [...covered];

  let neighbours: Neighbour[] = [];
  for (const centre of findAirports(codes))
    neighbours = neighbours.concat(neighboursWithin(centre, radiusKm));
  if (codes.length > 1) neighbours.sort(nearestFirst);
  for (const { code } of neighbours) covered.add(code);
  return [...covered];
}

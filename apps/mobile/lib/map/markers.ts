/**
 * Clusters airports by their distance on the screen. Supercluster indexes a flat map, so on a globe most of its
 * markers overlap, and without a JIT its index takes most of a second to build as the map opens.
 */
import { allAirports, type Airport } from '@fpt/core/airports';
import { aimed, MAX_ZOOM, radiusAt, zoomForRadius, type Camera } from './camera';
import { capAround, positionOf, reachOf, vectorOf, type Size, type Vector, type View } from './projection';

interface Site extends Vector {
  airport: Airport;
}

/** A pin when it has one site, else a cluster. It sits on the best known, which is the first. */
export interface Marker {
  x: number;
  y: number;
  sites: [Site, ...Site[]];
}

/** The room that a marker has to itself. */
export const MARKER_SIZE: Size = { width: 72, height: 52 };
const { width: WIDTH, height: HEIGHT } = MARKER_SIZE;
/** Airports this far off the screen still count, so that clusters hold steady during a drag. */
const MARGIN = 2 * WIDTH;
const NONE: readonly Marker[] = [];

let allSites: Site[] | undefined;
const siteOf = (airport: Airport): Site => ({ airport, ...vectorOf(airport.lon, airport.lat) });

/** Each marker is filed under its own cell and the eight around it, so a look-up reads one cell. */
function createGrid() {
  const cells = new Map<number, Marker[]>();
  const ROW = 4096;
  const cellOf = (x: number, y: number) => ((y / HEIGHT + ROW) | 0) * ROW + ((x / WIDTH + ROW) | 0);
  return {
    add(marker: Marker) {
      const own = cellOf(marker.x, marker.y);
      for (const row of [own - ROW, own, own + ROW]) {
        for (const cell of [row - 1, row, row + 1]) cells.set(cell, [...(cells.get(cell) ?? NONE), marker]);
      }
    },
    /** The nearest marker that another one here would overlap. */
    overlapping(x: number, y: number): Marker | undefined {
      const near = cells.get(cellOf(x, y)) ?? NONE;
      let nearest: Marker | undefined;
      let least = Infinity;
      for (let at = 0; at < near.length; at++) {
        const marker = near[at]!;
        const across = marker.x - x;
        const along = marker.y - y;
        if (across >= WIDTH || across <= -WIDTH || along >= HEIGHT || along <= -HEIGHT) continue;
        const distance = across * across + along * along;
        if (distance >= least) continue;
        least = distance;
        nearest = marker;
      }
      return nearest;
    },
  };
}

export function markersIn(view: View): Marker[] {
  const { width, height, radius, right, down, forward } = view;
  const sites = (allSites ??= allAirports().map(siteOf));
  const leastDepth = Math.cos(reachOf(view, MARGIN));
  const isDeepest = radius >= radiusAt(MAX_ZOOM);
  const grid = createGrid();
  const markers: Marker[] = [];

  for (let at = 0; at < sites.length; at++) {
    const site = sites[at]!;
    if (site.x * forward.x + site.y * forward.y + site.z * forward.z < leastDepth) continue;
    const x = width / 2 + radius * (site.x * right.x + site.y * right.y);
    let y = height / 2 + radius * (site.x * down.x + site.y * down.y + site.z * down.z);
    if (x < -MARGIN || x > width + MARGIN || y < -MARGIN || y > height + MARGIN) continue;

    let taken = grid.overlapping(x, y);
    // No zoom parts airports at one spot, so at the deepest they are listed one under another.
    while (isDeepest && taken) taken = grid.overlapping(x, (y = taken.y + HEIGHT + 1));
    if (taken) taken.sites.push(site);
    else {
      const marker: Marker = { x, y, sites: [site] };
      markers.push(marker);
      grid.add(marker);
    }
  }
  return markers.filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);
}

/** Fits the cluster's airports to the map, and always at least a level closer, so that tapping on ends in pins. */
export function cameraInto({ sites }: Marker, camera: Camera, { width, height }: Size): Camera {
  const { centre, angle } = capAround(sites);
  const room = Math.max(Math.min(width, height) - WIDTH, WIDTH) / 2;
  const zoom = Math.max(zoomForRadius(room / Math.sin(angle)), camera.zoom + 1);
  return aimed(camera, { ...positionOf(centre), zoom });
}

export function markerLabel({ sites }: Marker): string {
  const { code, name, city, country, scheduled } = sites[0].airport;
  if (sites.length > 1) return `${sites.length} airports around ${city}, zoom in`;
  return `${code} ${city}: ${name}, ${country}${scheduled ? '' : ', no scheduled flights'}`;
}

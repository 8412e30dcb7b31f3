/**
 * Clusters airports by their distance on the screen. Supercluster indexes a flat map, so on a globe most of its
 * markers overlap, and without a JIT its index takes most of a second to build as the map opens.
 */
import { allAirports, type Airport } from '@fpt/core/airports';
import { aimed, MAX_ZOOM, radiusAt, zoomForRadius, type Camera } from './camera';
import { dot, reachOf, vectorOf, type Size, type Vector, type View } from './projection';

interface Site extends Vector {
  airport: Airport;
}

/** A pin or a cluster. It sits on the best known of its sites, which is the first. */
export interface Marker {
  x: number;
  y: number;
  /** Wide enough for its city's name. */
  width: number;
  sites: [Site, ...Site[]];
}

export const MARKER_HEIGHT = 52;
/** Of a pin's code or a cluster's count. */
const BADGE_WIDTH = 48;
const LEAST_WIDTH = 64;
const LETTER_WIDTH = 7.5;
/** Airports this far off the screen still count, so that clusters hold steady during a drag. */
const MARGIN = 2 * LEAST_WIDTH;
/** A tap on a cluster zooms in by at least this many levels. */
const LEAST_STEP = 2;
const NONE: readonly Marker[] = [];

let allSites: Site[] | undefined;
const siteOf = (airport: Airport): Site => ({ airport, ...vectorOf(airport.lon, airport.lat) });

const widthFor = ({ airport }: Site) => Math.max((airport.city.length + 1) * LETTER_WIDTH, LEAST_WIDTH);

/** The nearest of `markers` that one of this width would overlap here. */
function overlapped(markers: readonly Marker[], x: number, y: number, width: number): Marker | undefined {
  let nearest: Marker | undefined;
  let least = Infinity;
  for (let at = 0; at < markers.length; at++) {
    const marker = markers[at]!;
    const along = marker.y - y;
    if (along >= MARKER_HEIGHT || along <= -MARKER_HEIGHT) continue;
    const across = marker.x - x;
    const reach = (marker.width + width) / 2;
    const distance = across * across + along * along;
    if (across >= reach || across <= -reach || distance >= least) continue;
    least = distance;
    nearest = marker;
  }
  return nearest;
}

/** Each marker is filed under its own cell and the eight around it, so most look-ups read one cell. */
function createLayout() {
  const markers: Marker[] = [];
  const cells = new Map<number, Marker[]>();
  const ROW = 4096;
  const cellOf = (x: number, y: number) =>
    ((y / MARKER_HEIGHT + ROW) | 0) * ROW + ((x / LEAST_WIDTH + ROW) | 0);
  return {
    markers,
    add(marker: Marker) {
      markers.push(marker);
      const own = cellOf(marker.x, marker.y);
      for (const row of [own - ROW, own, own + ROW]) {
        for (const cell of [row - 1, row, row + 1]) cells.set(cell, [...(cells.get(cell) ?? NONE), marker]);
      }
    },
    inTheWayOf: (site: Site, x: number, y: number) =>
      overlapped(cells.get(cellOf(x, y)) ?? NONE, x, y, LEAST_WIDTH) ??
      overlapped(markers, x, y, widthFor(site)),
  };
}

const fitsIn = (frame: Size, { x, y }: Marker, width: number) =>
  Math.abs(x - frame.width / 2) <= (frame.width - width) / 2 &&
  Math.abs(y - frame.height / 2) <= (frame.height - MARKER_HEIGHT) / 2;

/** Near the map's sides a marker goes without its name, which would be cut. */
export const hasRoomForName = (marker: Marker, frame: Size): boolean => fitsIn(frame, marker, marker.width);

/** The markers to draw. One that the map's edge would cut is left out. */
export function markersIn(view: View): Marker[] {
  const { width, height, radius, right, down, forward } = view;
  const sites = (allSites ??= allAirports().map(siteOf));
  const leastDepth = Math.cos(reachOf(view, MARGIN));
  const isDeepest = radius >= radiusAt(MAX_ZOOM);
  const layout = createLayout();

  for (let at = 0; at < sites.length; at++) {
    const site = sites[at]!;
    if (site.x * forward.x + site.y * forward.y + site.z * forward.z < leastDepth) continue;
    const x = width / 2 + radius * (site.x * right.x + site.y * right.y);
    let y = height / 2 + radius * (site.x * down.x + site.y * down.y + site.z * down.z);
    if (x < -MARGIN || x > width + MARGIN || y < -MARGIN || y > height + MARGIN) continue;

    let taken = layout.inTheWayOf(site, x, y);
    // No zoom parts airports at one spot, so at the deepest they are listed one under another.
    while (isDeepest && taken) taken = layout.inTheWayOf(site, x, (y = taken.y + MARKER_HEIGHT + 1));
    if (taken) taken.sites.push(site);
    else layout.add({ x, y, width: widthFor(site), sites: [site] });
  }
  return layout.markers.filter((marker) => fitsIn(view, marker, BADGE_WIDTH));
}

/** A cluster holds a choice. Airfields with no flights make none beside an airport that has them. */
export const isCluster = ({ sites: [first, second] }: Marker): boolean =>
  second !== undefined && second.airport.scheduled === first.airport.scheduled;

/** Zooms in on the airport that names a cluster: far enough to part the others from it, or by a full step. */
export function cameraInto({ sites }: Marker, camera: Camera, { width, height }: Size): Camera {
  const [first] = sites;
  const angle = Math.acos(sites.reduce((least, site) => Math.min(least, dot(site, first)), 1));
  const room = Math.max(Math.min(width, height) / 2 - LEAST_WIDTH, LEAST_WIDTH);
  const zoom = Math.max(zoomForRadius(room / Math.sin(angle)), camera.zoom + LEAST_STEP);
  return aimed(camera, { lon: first.airport.lon, lat: first.airport.lat, zoom });
}

export function markerLabel(marker: Marker): string {
  const { code, name, city, country, scheduled } = marker.sites[0].airport;
  if (isCluster(marker)) return `${marker.sites.length} airports around ${city}, zoom in`;
  return `${code} ${city}: ${name}, ${country}${scheduled ? '' : ', no scheduled flights'}`;
}

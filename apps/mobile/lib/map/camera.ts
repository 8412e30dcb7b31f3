/** Where the globe is looked at from. The functions marked as worklets also run on the UI thread. */

/** The place in the middle of the map, in degrees. `lon` is not wrapped, so it moves smoothly over the date line. */
export type Camera = { lon: number; lat: number; zoom: number };

export const RADIANS = Math.PI / 180;
export const MAX_ZOOM = 9;
/** At zoom 0 the whole globe fits a small phone. */
const SMALLEST_RADIUS = 160;
const MAX_LATITUDE = 84;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** The globe's radius on the screen. */
export function radiusAt(zoom: number): number {
  'worklet';
  return SMALLEST_RADIUS * 2 ** zoom;
}

export const zoomForRadius = (radius: number): number => Math.log2(radius / SMALLEST_RADIUS);

/** After a drag of so many points right and down. */
export function panned({ lon, lat, zoom }: Camera, right: number, down: number): Camera {
  'worklet';
  const degreesPerPoint = 1 / (radiusAt(zoom) * RADIANS);
  // Meridians meet at a pole, where a whole globe that kept up with the finger would spin wildly.
  const parallel = Math.max(Math.cos(lat * RADIANS), 0.5 / 2 ** zoom);
  return {
    lon: lon - (right * degreesPerPoint) / parallel,
    lat: clamp(lat + down * degreesPerPoint, -MAX_LATITUDE, MAX_LATITUDE),
    zoom,
  };
}

/** Keeps in place what lies `right` and `down` of the middle. */
export function zoomed(camera: Camera, levels: number, right: number, down: number): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + levels, 0, MAX_ZOOM);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panned({ lon: camera.lon, lat: camera.lat, zoom }, right * shift, down * shift);
}

/** `target` within the camera's limits, reached the short way round. */
export const aimed = (from: Camera, target: Camera): Camera => ({
  lon: target.lon + 360 * Math.round((from.lon - target.lon) / 360),
  lat: clamp(target.lat, -MAX_LATITUDE, MAX_LATITUDE),
  zoom: clamp(target.zoom, 0, MAX_ZOOM),
});

/**
 * The orthographic projection, on points stored as unit vectors, so that projecting one is three dot products.
 * Without a JIT, d3-geo takes about eight times as long over the same outlines, far past a step's 30 ms.
 * The tests hold this against d3-geo.
 */
import { RADIANS, radiusAt, type Camera } from './camera';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface View extends Size {
  radius: number;
  /** The screen's axes. A point is on the near side when it lies along `forward`. */
  right: Vector;
  down: Vector;
  forward: Vector;
}

export function vectorOf(lon: number, lat: number): Vector {
  const parallel = Math.cos(lat * RADIANS);
  return {
    x: parallel * Math.cos(lon * RADIANS),
    y: parallel * Math.sin(lon * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

export const positionOf = ({ x, y, z }: Vector) => ({
  lon: Math.atan2(y, x) / RADIANS,
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
});

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const viewOf = ({ lon, lat, zoom }: Camera, { width, height }: Size): View => ({
  width,
  height,
  radius: radiusAt(zoom),
  right: vectorOf(lon + 90, 0),
  down: vectorOf(lon, lat - 90),
  forward: vectorOf(lon, lat),
});

/** The angle from the middle of the map to its corner, or to the horizon when that is nearer. */
export const reachOf = ({ width, height, radius }: View, margin = 0): number =>
  Math.asin(Math.min(Math.hypot(width / 2 + margin, height / 2 + margin) / radius, 1));

/** A circle on the globe. */
export interface Cap {
  centre: Vector;
  angle: number;
}

export function capAround(points: readonly Vector[]): Cap {
  const sum = { x: 0, y: 0, z: 0 };
  points.forEach(({ x, y, z }) => {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  });
  const { lon, lat } = positionOf(sum);
  const centre = vectorOf(lon, lat);
  return {
    centre,
    angle: Math.acos(points.reduce((least, point) => Math.min(least, dot(point, centre)), 1)),
  };
}

import generated from './land.generated.json';
import { capAround, dot, reachOf, vectorOf, type Cap, type Vector, type View } from './projection';

interface Outline extends Cap {
  points: Vector[];
}

/** In screen points. Finer detail would cost time and not be seen. */
const DETAIL = 2;

function unpack(ring: number[]): Outline {
  const points: Vector[] = [];
  for (let at = 0, lon = 0, lat = 0; at < ring.length; at += 2) {
    lon += ring[at]!;
    lat += ring[at + 1]!;
    points.push(vectorOf(lon / generated.stepsPerDegree, lat / generated.stepsPerDegree));
  }
  return { points, ...capAround(points) };
}

let outlines: Outline[] | undefined;

function outlinePath(points: Vector[], { width, height, radius, right, down, forward }: View): string {
  const corners: number[] = [];
  let lastX = Infinity;
  let lastY = Infinity;
  // The dot products are written out, since a call costs more than they do without a JIT.
  for (let at = 0; at < points.length; at++) {
    const { x, y, z } = points[at]!;
    const across = x * right.x + y * right.y;
    const along = x * down.x + y * down.y + z * down.z;
    // A point on the far side is moved to the horizon. That holds because no country spans a quarter turn.
    const isBehind = x * forward.x + y * forward.y + z * forward.z < 0;
    const scale = isBehind ? radius / Math.sqrt(across * across + along * along) : radius;
    const screenX = (width / 2 + across * scale + 0.5) | 0;
    const screenY = (height / 2 + along * scale + 0.5) | 0;
    const stepX = screenX - lastX;
    const stepY = screenY - lastY;
    if (stepX * stepX + stepY * stepY < DETAIL * DETAIL) continue;
    corners.push((lastX = screenX), (lastY = screenY));
  }
  return corners.length < 6 ? '' : `M${corners.join(' ')}Z`;
}

/** The countries and islands in view, as one SVG path. */
export function landPath(view: View): string {
  const reach = reachOf(view);
  const isInView = ({ centre, angle }: Outline) =>
    angle * view.radius > DETAIL / 2 && dot(centre, view.forward) > Math.cos(reach + angle);
  return (outlines ??= generated.rings.map(unpack))
    .filter(isInView)
    .map(({ points }) => outlinePath(points, view))
    .join('');
}

import type { Airport } from '@fpt/core/airports';
import { zoomForRadius } from './camera';
import { capAround, dot, positionOf, vectorOf, viewOf, type Size, type View } from './projection';

export interface Point {
  x: number;
  y: number;
}

/** The part of a frame that a route must stay in. The land runs on past it. */
export interface Stage extends Size {
  top: number;
}

/** Any closer, and the coasts are too coarse to tell. */
const LARGEST_RADIUS = 1500;
/** How far the line bows, as a share of its length. */
const BOW = 0.16;

/** A view of the globe that fits both airports on the stage, and the line between them. */
export function drawRoute(origin: Airport, dest: Airport, frame: Size, stage: Stage) {
  const ends = [vectorOf(origin.lon, origin.lat), vectorOf(dest.lon, dest.lat)] as const;
  const middle = positionOf(capAround(ends).centre);
  const axes = viewOf({ ...middle, zoom: 0 }, frame);
  const across = dot(ends[0], axes.right);
  const along = dot(ends[0], axes.down);
  const radius = Math.min(
    stage.width / 2 / Math.abs(across),
    stage.height / 2 / Math.abs(along),
    LARGEST_RADIUS,
  );
  // A view is centred on its frame, so the frame is stretched until its centre is the stage's.
  const centreY = stage.top + stage.height / 2;
  const height = 2 * Math.max(centreY, frame.height - centreY);
  const view: View = viewOf({ ...middle, zoom: zoomForRadius(radius) }, { width: frame.width, height });

  const from: Point = { x: frame.width / 2 + across * radius, y: height / 2 + along * radius };
  const to: Point = { x: frame.width - from.x, y: height - from.y };
  const lift = Math.sign(to.x - from.x) * BOW;
  const bend: Point = { x: frame.width / 2 + lift * (to.y - from.y), y: height / 2 - lift * (to.x - from.x) };
  return {
    view,
    /** How far down the view starts, above the frame. */
    top: height / 2 - centreY,
    from,
    to,
    line: `M${from.x} ${from.y}Q${bend.x} ${bend.y} ${to.x} ${to.y}`,
  };
}

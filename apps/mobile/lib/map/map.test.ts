import { allAirports, findAirport } from '@fpt/core/airports';
import { geoContains, geoDistance, geoOrthographic } from 'd3-geo';
import * as fc from 'fast-check';
import { feature } from 'topojson-client';
import { describe, expect, it } from 'vitest';
import atlas from 'world-atlas/land-110m.json';
import { aimed, MAX_ZOOM, panned, radiusAt, zoomed, type Camera } from './camera';
import { landPath } from './land';
import {
  cameraInto,
  hasRoomForName,
  isCluster,
  MARKER_HEIGHT,
  markerLabel,
  markersIn,
  type Marker,
} from './markers';
import { dot, vectorOf, viewOf } from './projection';
import { drawRoute } from './route';
import { startingCamera } from './start';

const FRAME = { width: 358, height: 580 };
const RUNS = { seed: 20270106, numRuns: 60 };

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const anyCamera = fc.record({ lon: between(-540, 540), lat: between(-84, 84), zoom: between(0, 4) });

const markersAt = (camera: Camera, frame = FRAME) => markersIn(viewOf(camera, frame));
const codesOf = ({ sites }: Marker) => sites.map(({ airport }) => airport.code);

/** d3's projection for the same camera, as the reference. */
const reference = ({ lon, lat, zoom }: Camera) =>
  geoOrthographic()
    .rotate([-lon, -lat])
    .scale(radiusAt(zoom))
    .translate([FRAME.width / 2, FRAME.height / 2]);

/** By the non-zero rule, as SVG fills. */
function isFilled(path: string, x: number, y: number): boolean {
  let winding = 0;
  for (const [, text] of path.matchAll(/M(.+?)Z/g)) {
    const ring = text.split(' ').map(Number);
    for (let at = 0; at < ring.length; at += 2) {
      const [x1, y1, x2, y2] = [0, 1, 2, 3].map((offset) => ring[(at + offset) % ring.length]);
      if (y1 <= y !== y2 <= y && x1 + ((y - y1) / (y2 - y1)) * (x2 - x1) > x) winding += Math.sign(y2 - y1);
    }
  }
  return winding !== 0;
}

describe('the camera', () => {
  it('keeps the ground under the finger in a drag and a pinch', () => {
    const camera = { lon: 179.9, lat: -17, zoom: 5 };
    const ground = reference(camera).invert!([FRAME.width / 2 + 40, FRAME.height / 2 - 60])!;
    const offBy = (after: Camera, right: number, down: number) => {
      const [x, y] = reference(after)(ground)!;
      return Math.hypot(x - FRAME.width / 2 - right, y - FRAME.height / 2 - down);
    };
    expect(offBy(panned(camera, -70, 30), -30, -30)).toBeLessThan(1);
    expect(offBy(zoomed(camera, 1, 40, -60), 40, -60)).toBeLessThan(1);
  });

  it('stays within its limits', () => {
    const camera = { lon: 0, lat: 0, zoom: 0 };
    expect(panned(camera, 0, 5000).lat).toBeLessThan(90);
    expect(zoomed(camera, -1, 50, 50)).toEqual(camera);
    expect(zoomed(camera, 99, 0, 0).zoom).toBe(MAX_ZOOM);
  });

  it('crosses the date line the short way', () => {
    expect(aimed({ lon: 178, lat: 0, zoom: 1 }, { lon: -179, lat: 0, zoom: 2 }).lon).toBe(181);
  });
});

describe('the land', () => {
  it('is filled where the atlas has land, from any side of the globe', () => {
    const land = feature(atlas as never, atlas.objects.land as never);
    const offsets = [-100, -50, 0, 50, 100];
    const spots = offsets.flatMap((x) => offsets.map((y) => [FRAME.width / 2 + x, FRAME.height / 2 + y]));
    fc.assert(
      fc.property(anyCamera, (camera) => {
        const path = landPath(viewOf(camera, FRAME));
        const wrong = spots.filter(
          ([x, y]) => isFilled(path, x, y) !== geoContains(land, reference(camera).invert!([x, y])!),
        );
        // A spot on a coast or on a small island may differ.
        expect(wrong.length).toBeLessThanOrEqual(2);
      }),
      RUNS,
    );
  });

  it('has Mallorca, which the coarse atlas lacks', () => {
    const path = landPath(viewOf({ lon: 3, lat: 39.6, zoom: 5 }, FRAME));
    expect(isFilled(path, FRAME.width / 2, FRAME.height / 2)).toBe(true);
  });
});

describe('the markers', () => {
  it('sit on their best-known airport, wholly on the map, and never overlap', () => {
    fc.assert(
      fc.property(anyCamera, (camera) => {
        const markers = markersAt(camera);
        for (const marker of markers) {
          const { lon, lat } = marker.sites[0].airport;
          const [x, y] = reference(camera)([lon, lat])!;
          expect(Math.hypot(marker.x - x, marker.y - y)).toBeLessThan(0.01);
          const touching = markers.filter(
            (other) =>
              Math.abs(other.x - marker.x) < (other.width + marker.width) / 2 &&
              Math.abs(other.y - marker.y) < MARKER_HEIGHT,
          );
          expect(touching.length).toBe(1);
          expect(marker.width).toBeGreaterThan(7 * marker.sites[0].airport.city.length);
          const needed = hasRoomForName(marker, FRAME) ? marker.width : 44;
          expect(Math.min(x, FRAME.width - x)).toBeGreaterThan(needed / 2 - 0.01);
        }
      }),
      RUNS,
    );
  });

  it('count each airport on the near side once', () => {
    const near = allAirports().filter(({ lon, lat }) => geoDistance([lon, lat], [10, 46]) < Math.PI / 2);
    const shown = markersAt({ lon: 10, lat: 46, zoom: 0 }, { width: 600, height: 600 }).flatMap(codesOf);
    expect(shown.sort()).toEqual(near.map(({ code }) => code).sort());
  });

  it('cluster across the date line, and zoom in on it', () => {
    const camera = { lon: 180, lat: -17, zoom: 2 };
    const fiji = markersAt(camera).find((marker) => codesOf(marker).includes('NAN'))!;
    const sides = new Set(fiji.sites.map(({ airport }) => Math.sign(airport.lon)));
    expect(sides.size).toBe(2);
    expect(Math.abs(cameraInto(fiji, camera, FRAME).lon - 180)).toBeLessThan(5);
  });

  it('have a pin for every airport at some zoom, even for two at one spot', () => {
    const unreached = allAirports().filter(({ code, lon, lat }) =>
      [MAX_ZOOM, MAX_ZOOM - 1].every(
        (zoom) => !markersAt({ lon, lat, zoom }).some((one) => codesOf(one)[0] === code && !isCluster(one)),
      ),
    );
    expect(unreached.map(({ code }) => code)).toEqual([]);
  });

  it('lead from any cluster to a pin', () => {
    fc.assert(
      fc.property(anyCamera, fc.nat(), (start, pick) => {
        let camera: Camera = start;
        const markers = markersAt(camera);
        fc.pre(markers.length > 0);
        let marker = markers[pick % markers.length];
        const [code] = codesOf(marker);
        for (let taps = 0; isCluster(marker); taps++) {
          expect(taps).toBeLessThan(5);
          camera = cameraInto(marker, camera, FRAME);
          marker = markersAt(camera).find((one) => codesOf(one).includes(code))!;
        }
      }),
      RUNS,
    );
  });

  it.each([
    ['from home', 'LHR'],
    ['from Madrid', 'MAD'],
    ['before there is a home', null],
  ])('reach Heathrow %s in three taps', (_name, home) => {
    let camera = startingCamera(home);
    const heathrow = () => markersAt(camera).find((marker) => codesOf(marker)[0] === 'LHR')!;
    let taps = 1;
    for (; isCluster(heathrow()); taps++) camera = cameraInto(heathrow(), camera, FRAME);
    expect(taps).toBeLessThanOrEqual(3);
  });

  it('say what they are', () => {
    const { lon, lat } = findAirport('BCN')!;
    const labelAt = (zoom: number) => markersAt({ lon, lat, zoom }).map(markerLabel);
    expect(labelAt(MAX_ZOOM)).toContain('BCN Barcelona: Barcelona El Prat, Spain');
    expect(labelAt(3)).toContainEqual(expect.stringMatching(/^\d+ airports around Barcelona, zoom in$/));
  });
});

it("starts over the device's country until there is a home airport", () => {
  const { lon, lat } = findAirport('SYD')!;
  expect(startingCamera(null, 'AU')).toMatchObject({ lon, lat });
  expect(startingCamera('SYD', 'GB')).toMatchObject({ lon, lat });
});

it("draws a route's ends on their airports, and inside the stage", () => {
  const airport = fc.constantFrom(...allAirports().slice(0, 500));
  const stage = { top: 120, width: 260, height: 140 };
  fc.assert(
    fc.property(airport, airport, (origin, dest) => {
      fc.pre(origin !== dest);
      const { view, top, from, to } = drawRoute(origin, dest, FRAME, stage);
      for (const [point, { lon, lat }] of [
        [from, origin],
        [to, dest],
      ] as const) {
        const site = vectorOf(lon, lat);
        expect(point.x).toBeCloseTo(view.width / 2 + view.radius * dot(site, view.right));
        expect(point.y).toBeCloseTo(view.height / 2 + view.radius * dot(site, view.down));
        expect(Math.abs(point.x - FRAME.width / 2)).toBeLessThan(stage.width / 2 + 1);
        expect(Math.abs(point.y - top - stage.top - stage.height / 2)).toBeLessThan(stage.height / 2 + 1);
      }
    }),
    RUNS,
  );
});

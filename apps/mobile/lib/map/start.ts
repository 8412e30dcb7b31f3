import { allAirports, findAirport } from '@fpt/core/airports';
import type { Camera } from './camera';

/** About 3,000 km across a phone: the globe fills the map, and home is two taps from its pin. */
const ZOOM = 2.3;
const EUROPE = { lon: 10, lat: 46 };

/** Over the home airport or, before there is one, over the main airport of the device's country. */
export function startingCamera(home: string | null, countryCode?: string | null): Camera {
  const { lon, lat } =
    findAirport(home ?? '') ??
    allAirports().find(({ country_code }) => country_code === countryCode) ??
    EUROPE;
  return { lon, lat, zoom: ZOOM };
}

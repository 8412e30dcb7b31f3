/** Both maps draw the same land, so they are one download. */
export { AirportMap } from './AirportMap';
export { RouteMap } from './RouteMap';

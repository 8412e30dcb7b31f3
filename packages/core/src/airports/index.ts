export { allAirports, findAirport, type Airport } from './catalog';
export { findCity } from './cities';
export { AIRPORT_CREDITS } from './credits';
export { foldText } from './fold';
export { distanceKm, withNearby } from './nearby';
export { isWellKnownAirport, placeInFull, placeName, placeTag, searchPlaces, type Place } from './places';
export { currentAirportCode, FORMER_CODES } from './renamed';
export { prepareSearch, searchAirports } from './search';

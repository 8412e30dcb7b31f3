import type { Migration } from 'kysely';
import { createTables } from './001_tables';
import { addGrantedUntil } from './002_granted_until';
import { addDevicesAndDrops } from './003_devices_and_drops';
import { addTripChoices } from './004_trip_choices';
import { addFareCalls } from './005_fare_calls';
import { addStoredChecks } from './006_stored_checks';
import { renameAirports } from './007_renamed_airports';
import { addPurchases } from './008_purchases';

/** A released migration never changes: add the next one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_tables': { up: createTables },
  '002_granted_until': { up: addGrantedUntil },
  '003_devices_and_drops': { up: addDevicesAndDrops },
  '004_trip_choices': { up: addTripChoices },
  '005_fare_calls': { up: addFareCalls },
  '006_stored_checks': { up: addStoredChecks },
  '007_renamed_airports': { up: renameAirports },
  '008_purchases': { up: addPurchases },
};

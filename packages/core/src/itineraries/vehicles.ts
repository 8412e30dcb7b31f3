import type { Segment } from './offer';

/** Tickets list legs on land or water under an aircraft code, or a name, of their own. */
const SURFACE_VEHICLES = {
  Bus: /^(BUS|BUH|RFS)$|\b(bus|coach)\b/i,
  Train: /^(TRN|TRS|THS|THT|TSL|TGV|ICE)$|\b(train|rail|railway)\b/i,
  Boat: /^(LCH|HOV)$|\b(boat|ferry|hovercraft)\b/i,
  Car: /^LMO$|\b(limousine|taxi)\b/i,
};
export type SurfaceVehicle = keyof typeof SURFACE_VEHICLES;

/** Null for a flight. */
export function surfaceVehicleOf(aircraft: Segment['aircraft'] | undefined): SurfaceVehicle | null {
  const vehicles = Object.keys(SURFACE_VEHICLES) as SurfaceVehicle[];
  return vehicles.find((vehicle) => SURFACE_VEHICLES[vehicle].test(aircraft ?? '')) ?? null;
}

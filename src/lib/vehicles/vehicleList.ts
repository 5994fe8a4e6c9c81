import type { VehicleProfile } from '@/lib/records/types';

export const MAX_VEHICLE_COUNT = 5;

/** Makes `preferredId` the only default; else keeps the current one; else promotes the oldest. */
function ensureSingleDefault(vehicles: VehicleProfile[], preferredId?: string): VehicleProfile[] {
  const defaultVehicle =
    vehicles.find((vehicle) => vehicle.id === preferredId) ??
    vehicles.find((vehicle) => vehicle.isDefault) ??
    vehicles[0];
  return vehicles.map((vehicle) => ({ ...vehicle, isDefault: vehicle === defaultVehicle }));
}

/** Replaces the profile with the same id, or appends it unless the list is full. Oldest first. */
export function saveVehicle(vehicles: VehicleProfile[], vehicle: VehicleProfile): VehicleProfile[] {
  const isNew = !vehicles.some(({ id }) => id === vehicle.id);
  if (isNew && vehicles.length >= MAX_VEHICLE_COUNT) return vehicles;
  const updatedVehicles = isNew
    ? [...vehicles, vehicle]
    : vehicles.map((existing) => (existing.id === vehicle.id ? vehicle : existing));
  return ensureSingleDefault(updatedVehicles, vehicle.isDefault ? vehicle.id : undefined);
}

export function deleteVehicle(vehicles: VehicleProfile[], vehicleId: string): VehicleProfile[] {
  return ensureSingleDefault(vehicles.filter(({ id }) => id !== vehicleId));
}

/** The vehicle chosen for one request, or the default when none is chosen or it was deleted. */
export function getRequestVehicle(
  vehicles: VehicleProfile[],
  chosenId: string | null,
): VehicleProfile | null {
  return (
    vehicles.find(({ id }) => id === chosenId) ??
    vehicles.find(({ isDefault }) => isDefault) ??
    null
  );
}

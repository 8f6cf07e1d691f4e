export const SERVICES = ["tow", "cargo", "furniture"];
export const VEHICLE_TYPES = ["car", "suv", "van"];
/** Cargo loads and vehicle capacities, in ascending order. */
export const SIZE_CLASSES = ["small", "medium", "large"];

/** Returns whether `vehicle` can do a job or an open request. */
export function canVehicleServe(vehicle, { service, details }) {
  if (!vehicle.services.includes(service)) return false;
  if (service !== "cargo") return true;
  return SIZE_CLASSES.indexOf(vehicle.capacity) >= SIZE_CLASSES.indexOf(details.load);
}

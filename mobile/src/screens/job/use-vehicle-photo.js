import { HOUR_MS } from "@shayyal/backend/domain/limits";
import { useQuery } from "@tanstack/react-query";

import { getDocumentRef, readDocument } from "@/api/documents";

/** Returns the photo of the driver's vehicle, or undefined until it has loaded. */
export function useVehiclePhoto(driverId) {
  const { data: vehicle } = useQuery({
    queryKey: ["vehicle", driverId],
    queryFn: () => readDocument(getDocumentRef("vehicles", driverId)),
    staleTime: HOUR_MS
  });
  return vehicle?.photoUrl;
}

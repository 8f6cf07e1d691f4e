import { useMutation } from "@tanstack/react-query";

import { setDriverOffline, setDriverOnline } from "@/api/presence";
import { createReasonError } from "@/api/requests";
import { locateDevice, selectLocationProblem, useLocationStore } from "@/state/location-store";
import { getProfile } from "@/state/session-store";

async function goOnline() {
  await locateDevice({ canPrompt: true });
  const location = useLocationStore.getState();
  const problem = selectLocationProblem(location);
  if (problem)
    throw createReasonError("location_required", `location is ${problem}, expected precise`);
  await setDriverOnline(getProfile().id, location.position);
}

async function goOffline() {
  const { id, activeJobId } = getProfile();
  if (activeJobId)
    throw createReasonError("offline_mid_job", `driver has active job ${activeJobId}`);
  await setDriverOffline(id);
}

/** Returns the mutation that takes the driver online for `true` and offline for `false`. */
export function useOnlineToggle() {
  return useMutation({
    mutationFn: (shouldBeOnline) => (shouldBeOnline ? goOnline() : goOffline())
  });
}

import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { saveAddress } from "@/api/saved-addresses";
import { updateDraft, useBookingStore } from "@/state/booking-store";
import { useLocationStore } from "@/state/location-store";
import { useProfile } from "@/state/session-store";

/** The ids of the saved addresses, in display order, with their icons. */
export const SAVED_ADDRESS_ICONS = { home: "house", work: "briefcase", garage: "wrench" };
const TARGETS = ["pickup", "drop", ...Object.keys(SAVED_ADDRESS_ICONS)];

/** `target` is "pickup", "drop", or the id of a saved address. */
export function openAddressSearch(target) {
  router.navigate({ pathname: "/address/search", params: { target } });
}

/** Returns the point that distances in search results are measured from. */
export function useSearchOrigin() {
  const pickup = useBookingStore((state) => state.pickup);
  const position = useLocationStore((state) => state.position);
  return pickup ?? position ?? SERVICE_AREA.center;
}

/** Returns the route's `target`, and the mutation that stores a stop there and navigates back. */
export function useAddressTarget() {
  const params = useLocalSearchParams();
  const target = TARGETS.includes(params.target) ? params.target : "drop";
  const userId = useProfile().id;
  const isSavedAddress = target in SAVED_ADDRESS_ICONS;
  const selection = useMutation({
    mutationFn: async (stop) =>
      isSavedAddress ? saveAddress(userId, target, stop) : updateDraft({ [target]: stop }),
    onSuccess: () => router.dismissTo(isSavedAddress ? "/address/saved" : "/booking/locations")
  });
  return { target, isSavedAddress, selection };
}

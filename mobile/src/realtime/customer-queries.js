import { INITIAL_PRICING } from "@shayyal/backend/domain/pricing";
import { limit, orderBy, query } from "firebase/firestore";
import { useMemo } from "react";

import { getCollectionRef } from "@/api/documents";
import { useLiveQuery } from "@/realtime/use-listener";
import { useProfile } from "@/state/session-store";

const MAX_OFFER_COUNT = 50;

/** Returns the prices by service. `createJob` refuses an estimate made from outdated prices. */
export function usePricing() {
  const { data = [] } = useLiveQuery(useMemo(() => getCollectionRef("pricingConfig"), []));
  return {
    ...INITIAL_PRICING,
    ...Object.fromEntries(data.map((pricing) => [pricing.id, pricing]))
  };
}

export function useSavedAddresses() {
  const userId = useProfile().id;
  return useLiveQuery(useMemo(() => getCollectionRef("users", userId, "savedAddresses"), [userId]));
}

export function useJobOffers(jobId) {
  return useLiveQuery(
    useMemo(
      () =>
        query(
          getCollectionRef("jobs", jobId, "offers"),
          orderBy("createdAt"),
          limit(MAX_OFFER_COUNT)
        ),
      [jobId]
    )
  );
}

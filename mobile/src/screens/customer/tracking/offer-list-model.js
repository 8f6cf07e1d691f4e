/** Keeps every listed offer at its index, marks the deleted ones, and appends the new ones. */
export function mergeOffers(listedOffers, liveOffers) {
  const liveOffersById = new Map(liveOffers.map((offer) => [offer.id, offer]));
  const listedIds = new Set(listedOffers.map((offer) => offer.id));
  return [
    ...listedOffers.map(
      (offer) => liveOffersById.get(offer.id) ?? { ...offer, status: "withdrawn" }
    ),
    ...liveOffers.filter((offer) => !listedIds.has(offer.id))
  ];
}

export const isPendingOffer = (offer) => offer.status === "pending";

/** Returns "nearest" and "lowestPrice", each if `offer` is the best and beats another offer. */
export function getOfferBadges(offer, pendingOffers) {
  if (!isPendingOffer(offer)) return [];
  const isBest = (field) =>
    pendingOffers.every((other) => offer[field] <= other[field]) &&
    pendingOffers.some((other) => offer[field] < other[field]);
  return [isBest("etaMin") && "nearest", isBest("price") && "lowestPrice"].filter(Boolean);
}

import { getPricingRef } from "@shayyal/backend/database";
import { INITIAL_PRICING } from "@shayyal/backend/domain/pricing";
import { SERVICES } from "@shayyal/backend/domain/services";
import { normalizeDigits } from "@shayyal/backend/domain/text";

// A positive base keeps every price above 0. `calculateEstimate` is exact only if `perKm` has at
// most 2 decimals and the other prices have none.
const FORMATS_BY_NAME = {
  base: { pattern: /^[1-9]\d{0,3}$/, description: "an integer from 1 to 9999" },
  perKm: { pattern: /^\d{1,3}(\.\d{1,2})?$/, description: "0 to 999.99, with at most 2 decimals" }
};
const EXTRA_FORMAT = { pattern: /^\d{1,4}$/, description: "an integer from 0 to 9999" };

const flattenPrices = ({ base, perKm, extras }) => ({ base, perKm, ...extras });
export const getPriceNames = (service) => Object.keys(flattenPrices(INITIAL_PRICING[service]));

function parsePrice(service, name, text) {
  const priceNames = getPriceNames(service);
  if (!priceNames.includes(name)) {
    throw new Error(`${service} has no price ${name}, expected one of ${priceNames.join(", ")}`);
  }
  const { pattern, description } = FORMATS_BY_NAME[name] ?? EXTRA_FORMAT;
  const digits = normalizeDigits(text);
  if (!pattern.test(digits)) throw new Error(`${name} is "${text}", expected ${description}`);
  return Number(digits);
}

/** Sets the prices named in `textsByName`, keeps the others, and returns them all by name. */
export async function setPrices(firestore, service, textsByName) {
  if (!SERVICES.includes(service)) {
    throw new Error(`service is "${service}", expected one of ${SERVICES.join(", ")}`);
  }
  const changes = Object.entries(textsByName).map(([name, text]) => [
    name,
    parsePrice(service, name, text)
  ]);

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getPricingRef(firestore, service));
    const currentPrices = flattenPrices(snapshot.data() ?? INITIAL_PRICING[service]);
    if (changes.length === 0) return currentPrices;

    const prices = { ...currentPrices, ...Object.fromEntries(changes) };
    const { base, perKm, ...extras } = prices;
    transaction.set(snapshot.ref, { service, base, perKm, extras });
    return prices;
  });
}

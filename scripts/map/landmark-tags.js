import { hasArabicLetters } from "@shayyal/backend/domain/search-text";
import { collapseWhitespace, removeDirectionMarks } from "@shayyal/backend/domain/text";

/** Short enough that a landmark and its town fit MAX_ADDRESS_LENGTH. */
const MAX_NAME_LENGTH = 100;

/** The OpenStreetMap tags of each category. The first category that matches applies. */
const CATEGORY_TAGS = {
  town: { place: ["city", "town", "village"] },
  neighborhood: { place: ["suburb", "quarter", "neighbourhood", "hamlet", "locality"] },
  garage: { shop: ["car_repair", "tyres", "truck_repair"], amenity: ["vehicle_inspection"] },
  fuel: { amenity: ["fuel", "charging_station"] },
  health: { amenity: ["hospital", "clinic", "pharmacy"] },
  education: { amenity: ["university", "college", "school"] },
  worship: { amenity: ["place_of_worship"] },
  shop: {
    shop: ["mall", "supermarket", "furniture", "hardware", "car", "car_parts"],
    amenity: ["marketplace"]
  },
  food: { amenity: ["restaurant", "cafe", "fast_food"] },
  landmark: {
    amenity: ["bank", "bus_station", "courthouse", "fire_station", "parking", "police", "townhall"],
    tourism: ["attraction", "hotel", "museum"],
    leisure: ["park", "stadium"],
    office: ["government"],
    place: ["square"],
    junction: ["roundabout"],
    landuse: ["industrial"]
  }
};

function getCategory(tags) {
  return Object.keys(CATEGORY_TAGS).find((category) =>
    Object.entries(CATEGORY_TAGS[category]).some(([key, values]) => values.includes(tags[key]))
  );
}

const isLatinName = (name) => /[a-z]/i.test(name) && !hasArabicLetters(name);

/** Returns the names in the tags `keys`. A tag separates several names with semicolons. */
function getNames(tags, keys) {
  return keys
    .flatMap((key) => tags[key]?.split(";") ?? [])
    .map((name) => collapseWhitespace(removeDirectionMarks(name).slice(0, MAX_NAME_LENGTH)))
    .filter((name) => hasArabicLetters(name) || isLatinName(name));
}

/** Returns a gazetteer entry without coordinates, or null if `tags` describe no named landmark. */
export function parseLandmarkTags(tags) {
  const category = getCategory(tags);
  if (!category) return null;

  const ar = getNames(tags, ["name:ar", "name"]).find(hasArabicLetters);
  const en = getNames(tags, ["name:en", "name"]).find(isLatinName);
  if (!ar && !en) return null;

  const otherNames = getNames(tags, ["name", "alt_name", "alt_name:ar", "alt_name:en"]);
  return {
    category,
    names: { ar, en },
    aliases: [...new Set(otherNames)].filter((name) => name !== ar && name !== en),
    population: (category === "town" && Number(tags.population)) || 0
  };
}

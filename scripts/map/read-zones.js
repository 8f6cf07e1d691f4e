import { readFile } from "node:fs/promises";

import { latitudeSchema, longitudeSchema } from "@shayyal/backend/domain/field-schemas";
import { z } from "zod/v3";

const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema])
  .rest(z.number())
  .transform((position) => position.slice(0, 2));
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), "Ring must end at its first position");
const polygonSchema = z.array(ringSchema).min(1);
const geometriesSchema = z
  .array(
    z.discriminatedUnion("type", [
      z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
      z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema) })
    ])
  )
  .min(1);

function getGeometries(geoJson) {
  if (geoJson.type === "FeatureCollection") return geoJson.features.map(({ geometry }) => geometry);
  return [geoJson.type === "Feature" ? geoJson.geometry : geoJson];
}

/** Returns the outer ring of each polygon in a GeoJSON file. Valhalla does not support holes. */
export async function readZones(zonesPath) {
  try {
    const geoJson = JSON.parse(await readFile(zonesPath, "utf8"));
    return geometriesSchema
      .parse(getGeometries(geoJson))
      .flatMap(({ type, coordinates }) => (type === "Polygon" ? [coordinates] : coordinates))
      .map(([outerRing]) => outerRing);
  } catch (cause) {
    const reason = cause.issues?.[0].message ?? cause.message;
    throw new Error(`${zonesPath} is not a readable GeoJSON file of polygons: ${reason}`, {
      cause
    });
  }
}

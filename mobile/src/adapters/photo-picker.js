import { PHOTO_URL_PREFIX } from "@shayyal/backend/domain/vehicle-schema";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

// Small, because a customer downloads one for each offer over a weak connection.
const MAX_EDGE_PIXELS = 480;
const JPEG_QUALITY = 0.55;

/** Returns the chosen photo as a resized JPEG data URL, or null if the user cancels. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  if (canceled) return null;

  const [{ uri, width, height }] = assets;
  const size = width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true
  });
  return PHOTO_URL_PREFIX + base64;
}

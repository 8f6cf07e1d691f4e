import { DateTimePicker } from "@/adapters/date-time-picker";
import { linking } from "@/adapters/linking";
import { location } from "@/adapters/location";
import { MapView } from "@/adapters/map-view/map-view";
import { pickPhoto } from "@/adapters/photo-picker";

/** The adapters that need only the phone and no configuration. */
export const deviceAdapters = { MapView, DateTimePicker, location, linking, pickPhoto };

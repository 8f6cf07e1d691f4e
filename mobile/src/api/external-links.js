import { Platform } from "react-native";

const formatPoint = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

export const getCallUrl = (phone) => `tel:${phone}`;

/** Returns a link to `point` that opens on any recipient's phone. */
export const getMapUrl = (point) => `https://maps.google.com/?q=${formatPoint(point)}`;

/** Android's `geo:` scheme lets the driver choose among the installed navigation apps. */
export function getNavigationUrl(point) {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${formatPoint(point)}&dirflg=d`
    : `geo:0,0?q=${formatPoint(point)}`;
}

export function getSmsUrl(body) {
  const separator = Platform.OS === "ios" ? "&" : "?";
  return `sms:${separator}body=${encodeURIComponent(body)}`;
}

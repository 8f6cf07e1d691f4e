import { View } from "react-native";

import { useLanguage } from "@/i18n/use-language";

/** Flips its children horizontally in a right-to-left language. */
export function Mirrored({ children }) {
  const { isRtl } = useLanguage();
  return <View style={{ transform: [{ scaleX: isRtl ? -1 : 1 }] }}>{children}</View>;
}

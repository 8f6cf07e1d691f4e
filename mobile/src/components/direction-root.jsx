import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useLanguage } from "@/i18n/use-language";

/** The root of a native window, the app's or a modal's: sets direction and enables gestures. */
export function DirectionRoot({ children }) {
  const { direction } = useLanguage();
  return (
    <GestureHandlerRootView>
      <View testID="direction-root" dir={direction} style={{ flex: 1, direction }}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

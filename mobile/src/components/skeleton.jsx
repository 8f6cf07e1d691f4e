import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";

const PULSE_MS = 900;

/** Pulsing placeholders in the shape of `rowCount` cards. */
export function Skeleton({ rowCount = 3 }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[pulseStyle, { gap: 12 }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-card bg-fill p-4">
          <View className="h-12 w-12 rounded-full bg-track/60" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-3/5 rounded-full bg-track/60" />
            <View className="h-3 w-2/5 rounded-full bg-track/40" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

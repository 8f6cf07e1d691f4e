import { OFFER_WINDOW_MS, SECOND_MS } from "@shayyal/backend/domain/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/text";
import { colors } from "@/design/tokens";
import { formatCountdown } from "@/i18n/format-time";
import { useRemainingSeconds } from "@/state/server-clock";

const RING_SIZE = 64;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 29, strokeWidth: 4, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The time left in an offer window that closes at `deadlineMs`, as a ring. */
export function CountdownRing({ deadlineMs }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const remainingRatio = Math.min(1, (remainingSeconds * SECOND_MS) / OFFER_WINDOW_MS);
  const time = formatCountdown(remainingSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t("units.timeLeft", { time })}
      className="items-center justify-center"
    >
      <View style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.track} />
          <Circle
            {...RING}
            stroke={colors.cyan}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * remainingRatio, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} className="absolute">
        {time}
      </Text>
    </View>
  );
}

export function CountdownLabel({ deadlineMs }) {
  const { t } = useTranslation();
  const time = formatCountdown(useRemainingSeconds(deadlineMs));
  return (
    <Text role="timer" variant="caption" tone="warning">
      {t("units.timeLeft", { time })}
    </Text>
  );
}

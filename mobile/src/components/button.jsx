import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { ActivityIndicator, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { CountBadge, formatUnreadHint } from "@/components/count-badge";
import { GradientFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, motion, radii, shadows } from "@/design/tokens";
import { useIsOffline } from "@/state/connection-store";

const PRESSED_SCALE = 0.97;

const VARIANTS = {
  primary: { tone: "background", className: "" },
  secondary: { tone: "primary", className: "border border-border bg-fill" },
  danger: { tone: "background", className: "bg-danger" },
  link: { tone: "cyan", className: "" },
  dangerLink: { tone: "danger", className: "" }
};

/** `requiresNetwork` disables the button while the device is offline. */
export function Button({
  label,
  icon,
  badgeCount,
  variant = "primary",
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  requiresNetwork = false,
  className,
  onPress,
  ...touchableProps
}) {
  const isOffline = useIsOffline();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value) => scale.set(withTiming(value, { duration: motion.pressMs }));

  const isUnavailable = isDisabled || (requiresNetwork && isOffline);
  const isPrimary = variant === "primary";
  const { tone, className: variantClass } = VARIANTS[variant];
  const boxShadow = isPrimary && !isUnavailable ? shadows.action : undefined;

  function handlePress() {
    if (isPrimary) impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <View className={className} style={{ opacity: isUnavailable ? 0.4 : 1 }}>
      <Animated.View style={[scaleStyle, { flexGrow: 1, borderRadius: radii.control, boxShadow }]}>
        <Touchable
          aria-label={label}
          accessibilityHint={formatUnreadHint(badgeCount)}
          aria-busy={isBusy}
          disabled={isUnavailable || isBusy}
          onPress={handlePress}
          onPressIn={() => animateScale(PRESSED_SCALE)}
          onPressOut={() => animateScale(1)}
          className={`grow flex-row items-center justify-center gap-2 overflow-hidden rounded-control px-3 py-1 ${isSmall ? "" : "min-h-button"} ${variantClass}`}
          {...touchableProps}
        >
          {isPrimary && <GradientFill name="action" isHorizontal />}
          {isBusy && <ActivityIndicator color={colors[tone]} />}
          {icon && !isBusy ? <Icon name={icon} color={tone} /> : null}
          <Text
            variant={isSmall ? "label" : "subheading"}
            tone={tone}
            isCentered
            className="shrink"
          >
            {label}
          </Text>
          <CountBadge count={badgeCount} />
        </Touchable>
      </Animated.View>
    </View>
  );
}

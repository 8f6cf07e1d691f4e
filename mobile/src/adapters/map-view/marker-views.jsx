// Each view is symmetric about its coordinate, so that a map anchors it at its centre. Android
// draws a marker into a bitmap of the view's size, so nothing may overflow or cast a shadow.
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { colors } from "@/design/tokens";

const LABEL_HEIGHT = 36;
const DRIVER_SIZE = 68;

function Disc({ size, style, children }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return <View style={[styles.centered, shape, style]}>{children}</View>;
}

function PickupPin() {
  return (
    <Disc size={48} style={styles.pickupHalo}>
      <Disc size={20} style={styles.pickupDot} />
    </Disc>
  );
}

function DropPin() {
  return (
    <Disc size={48} style={styles.dropHalo}>
      <Disc size={36} style={styles.dropDisc}>
        <Icon name="flag" size={17} />
      </Disc>
    </Disc>
  );
}

function SearchPin() {
  return (
    <Disc size={188} style={styles.outerRing}>
      <Disc size={116} style={styles.innerRing}>
        <PickupPin />
      </Disc>
    </Disc>
  );
}

const PINS = { pickup: PickupPin, drop: DropPin, search: SearchPin };

export function PinView({ type, label, accessibilityLabel }) {
  const Pin = PINS[type];
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      collapsable={false}
      style={[styles.centered, label ? styles.labelledPin : null]}
    >
      {label ? (
        <View style={styles.label}>
          <Text numberOfLines={1} maxFontSizeMultiplier={1.3} variant="captionLabel">
            {label}
          </Text>
        </View>
      ) : null}
      <Pin />
    </View>
  );
}

export function DriverView() {
  return (
    <View collapsable={false} style={[styles.centered, styles.driver]}>
      <Disc size={52} style={styles.driverHalo}>
        <Disc size={42} style={styles.driverDisc}>
          <Icon name="truck" size={22} color="background" />
        </Disc>
      </Disc>
    </View>
  );
}

/** The arrowhead on the rim of `DriverView`, turned `heading` degrees clockwise from north. */
export function HeadingView({ heading }) {
  return (
    <View collapsable={false} style={styles.driver}>
      <View testID="driver-heading" style={{ transform: [{ rotate: `${heading}deg` }] }}>
        <Svg width={DRIVER_SIZE} height={DRIVER_SIZE}>
          <Path d="M34 1 42 12Q34 9 26 12Z" fill={colors.primary} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  pickupHalo: { backgroundColor: `${colors.cyan}2E` },
  pickupDot: { backgroundColor: colors.cyan, borderColor: colors.primary, borderWidth: 3 },
  dropHalo: { backgroundColor: `${colors.violet}33` },
  dropDisc: { backgroundColor: colors.violet, borderColor: colors.primary, borderWidth: 2 },
  outerRing: {
    backgroundColor: `${colors.cyan}0D`,
    borderColor: `${colors.cyan}29`,
    borderWidth: 1
  },
  innerRing: {
    backgroundColor: `${colors.cyan}17`,
    borderColor: `${colors.cyan}52`,
    borderWidth: 1
  },
  labelledPin: { paddingBottom: LABEL_HEIGHT },
  label: {
    height: LABEL_HEIGHT - 4,
    marginBottom: 4,
    maxWidth: 260,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: LABEL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay
  },
  driver: { width: DRIVER_SIZE, height: DRIVER_SIZE },
  driverHalo: { backgroundColor: `${colors.primary}29` },
  driverDisc: { backgroundColor: colors.primary }
});

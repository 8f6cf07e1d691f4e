import { CountBadge, formatUnreadHint } from "@/components/count-badge";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";

export function IconButton({ icon, label, color, badgeCount, onPress }) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={formatUnreadHint(badgeCount)}
      onPress={() => onPress()}
      className="h-target w-target items-center justify-center rounded-full border border-border bg-overlay"
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} className="absolute -end-1 -top-1" />
    </Touchable>
  );
}

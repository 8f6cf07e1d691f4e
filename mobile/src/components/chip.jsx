import { View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";

/** A pill that states a fact or, with `onPress`, is a small button. */
export function Chip({ icon, label, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      className="max-w-full flex-row items-center gap-1.5 rounded-full border border-border bg-fill px-3 py-1.5"
      {...containerProps}
    >
      {icon ? <Icon name={icon} size={16} color="cyan" /> : null}
      <Text variant="captionLabel" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Container>
  );
}

import { View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { TINT_CLASSES } from "@/components/tint-classes";
import { Touchable } from "@/components/touchable";
import { useAnnouncement } from "@/components/use-announcement";

/** `action` is an optional `{label, onPress, isDisabled}`. */
export function Banner({ tone = "warning", icon, message, action }) {
  useAnnouncement(message);
  return (
    <View className="overflow-hidden rounded-banner bg-background">
      <View className={`min-h-12 flex-row items-center gap-2.5 px-3.5 ${TINT_CLASSES[tone]}`}>
        <Icon name={icon} color={tone} size={18} />
        <Text
          role="alert"
          variant="caption"
          tone={tone === "cyan" ? "primary" : tone}
          className="flex-1 py-2.5"
        >
          {message}
        </Text>
        {action ? (
          <Touchable
            disabled={action.isDisabled}
            onPress={() => action.onPress()}
            className="max-w-[40%] justify-center"
          >
            <Text variant="captionLabel" tone={action.isDisabled ? "tertiary" : "cyan"} isCentered>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

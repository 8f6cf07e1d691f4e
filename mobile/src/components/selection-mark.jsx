import { View } from "react-native";

import { Icon } from "@/components/icon";

export function SelectionMark({ isSelected }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? "border-cyan bg-cyan" : "border-tertiary"}`}
    >
      {isSelected ? <Icon name="check" size={16} color="background" /> : null}
    </View>
  );
}

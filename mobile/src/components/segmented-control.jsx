import { View } from "react-native";

import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";

export function SegmentedControl({ label, options, value, getOptionLabel, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-banner bg-raised p-0.5">
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className={`flex-1 justify-center rounded-[14px] border px-1 ${isSelected ? "border-cyan/30 bg-cyan/15" : "border-transparent"}`}
          >
            <Text variant="label" tone={isSelected ? "primary" : "secondary"} isCentered>
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

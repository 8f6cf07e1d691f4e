import { normalizeDigits } from "@shayyal/backend/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { Text } from "@/components/text";
import { TextInput } from "@/components/text-input";
import { fonts, sizes } from "@/design/tokens";

const INPUT_STYLE = {
  width: 48,
  minHeight: sizes.touchTarget,
  textAlign: "center",
  fontFamily: fonts.bold
};

/** An integer that is typed or stepped. `value` is a number, or the text as typed. */
export function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();

  function stepValue(delta) {
    const currentValue = Number.parseInt(normalizeDigits(String(value)), 10) || 0;
    onChange(Math.min(max, Math.max(min, currentValue + delta)));
  }

  return (
    <View className="flex-row items-center">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={t("common.decrease", { label })}
        onPress={() => stepValue(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={String(value)}
        onChangeText={onChange}
        style={INPUT_STYLE}
      />
      <IconButton
        icon="plus"
        label={t("common.increase", { label })}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

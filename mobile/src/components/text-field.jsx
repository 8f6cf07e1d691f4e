import { useState } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/field-error";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { TextInput } from "@/components/text-input";

const MULTILINE_STYLE = {
  minHeight: 84,
  maxHeight: 140,
  paddingVertical: 12,
  textAlignVertical: "top"
};

/** `isLeftToRight` keeps the order of an email address, phone number or plate in Arabic. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  isLeftToRight = false,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-cyan/70" : "border-border";

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      <View
        className={`min-h-input flex-row items-center gap-2.5 rounded-control border bg-fill px-3.5 ${error ? "border-danger" : validBorderClass}`}
      >
        {icon ? <Icon name={icon} color="tertiary" /> : null}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={{
            flex: 1,
            alignSelf: "stretch",
            ...(isLeftToRight && { writingDirection: "ltr" }),
            ...(inputProps.multiline && MULTILINE_STYLE)
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

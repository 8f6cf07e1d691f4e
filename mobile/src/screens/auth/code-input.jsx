import { CODE_LENGTH } from "@shayyal/backend/domain/limits";
import { normalizeDigits } from "@shayyal/backend/domain/text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { TextInput } from "@/components/text-input";

// Transparent text, not zero opacity: iOS sends no touches, and so no paste menu, to an invisible view.
// Android reads the colour "transparent" as unset, and would draw the text in black.
const OVERLAY_STYLE = { ...StyleSheet.absoluteFill, color: "rgba(255, 255, 255, 0)" };

/** One real input over a row of digit boxes, so that paste and autofill fill the whole code. */
export function CodeInput({ value, hasError, onChange }) {
  const { t } = useTranslation();

  function getBorderClass(index) {
    if (hasError) return "border-danger";
    return index === value.length ? "border-cyan/70" : "border-border";
  }

  return (
    <View dir="ltr" className="flex-row gap-2" style={{ direction: "ltr" }}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          className={`min-h-16 flex-1 items-center justify-center rounded-control border bg-fill ${getBorderClass(index)}`}
        >
          <Text variant="title">{value[index]}</Text>
        </View>
      ))}
      <TextInput
        aria-label={t("signIn.code")}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) =>
          onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH))
        }
        style={OVERLAY_STYLE}
      />
    </View>
  );
}

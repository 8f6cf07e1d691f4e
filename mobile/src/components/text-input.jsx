import { TextInput as NativeTextInput } from "react-native";

import { MAX_FONT_SCALE } from "@/components/text";
import { colors, fonts, typeScale } from "@/design/tokens";
import { useLanguage } from "@/i18n/use-language";

const [BODY_FONT_SIZE] = typeScale.body;

/** An unframed input in the app's font, aligned to the start of the line. */
export function TextInput({ style, ...inputProps }) {
  const { isRtl } = useLanguage();
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.tertiary}
      selectionColor={colors.blue}
      cursorColor={colors.cyan}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        minWidth: 0,
        paddingHorizontal: 0,
        color: colors.primary,
        fontFamily: fonts.regular,
        fontSize: BODY_FONT_SIZE,
        // Unlike Text, an input does not swap left and right in a right-to-left layout.
        textAlign: isRtl ? "right" : "left",
        ...style
      }}
      {...inputProps}
    />
  );
}

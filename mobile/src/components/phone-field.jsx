import { normalizeDigits } from "@shayyal/backend/domain/text";
import { formatWithMask } from "react-native-mask-input";

import { TextField } from "@/components/text-field";

const DIGIT = /\d/;
const LOCAL_MOBILE_NUMBER = /^05\d{0,8}$/;
const LOCAL_MOBILE_MASK = [..."###-###-####"].map((symbol) => (symbol === "#" ? DIGIT : symbol));

/** Groups a local mobile number. Other numbers keep every digit, which a mask would cut. */
function maskPhone(text) {
  const dialString = normalizeDigits(text).replace(/[^\d+]/g, "");
  const mask = LOCAL_MOBILE_NUMBER.test(dialString) ? LOCAL_MOBILE_MASK : undefined;
  return formatWithMask({ text: dialString, mask }).masked;
}

export function PhoneField({ onChangeText, ...fieldProps }) {
  return (
    <TextField
      icon="phone"
      inputMode="tel"
      autoComplete="tel"
      isLeftToRight
      onChangeText={(text) => onChangeText(maskPhone(text))}
      {...fieldProps}
    />
  );
}

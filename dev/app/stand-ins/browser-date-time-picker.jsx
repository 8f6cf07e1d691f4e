import { format } from "date-fns/format";

import { colors, fonts, radii, sizes } from "@/design/tokens";

const INPUT_STYLE = {
  height: sizes.input,
  padding: "0 14px",
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  background: colors.fill,
  color: colors.primary,
  fontFamily: fonts.regular
};

const toInputValue = (date) => format(date, "yyyy-MM-dd'T'HH:mm");

export function BrowserDateTimePicker({ value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type="datetime-local"
      dir="ltr"
      data-testid="date-time-picker"
      defaultValue={toInputValue(value)}
      min={toInputValue(minimumDate)}
      max={toInputValue(maximumDate)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={INPUT_STYLE}
    />
  );
}

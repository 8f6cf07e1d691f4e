import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { Button } from "@/components/button";
import { formatDateTime } from "@/i18n/format-time";
import { useLanguage } from "@/i18n/use-language";

function IosPicker({ value, minimumDate, maximumDate, onChange }) {
  const { language } = useLanguage();
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      locale={`${language}@calendar=gregorian;numbers=latn`}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: "center" }}
    />
  );
}

/** Android has no combined mode: the date dialog leads to the time dialog. */
function AndroidPicker({ value, minimumDate, maximumDate, onChange }) {
  function openTimeDialog(_event, date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      onValueChange: (_timeEvent, dateTime) => onChange(dateTime)
    });
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onValueChange: openTimeDialog
    });
  }

  return (
    <Button
      variant="secondary"
      icon="pencil-line"
      label={formatDateTime(value.getTime())}
      onPress={openDateDialog}
    />
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

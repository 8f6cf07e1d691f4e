import { fireEvent, render, screen } from "@testing-library/react-native";

import { DateTimePicker } from "@/adapters/date-time-picker";
import { i18n } from "@/i18n";

const VALUE = new Date(2030, 2, 10, 9);
const MAXIMUM_DATE = new Date(2030, 2, 24, 9);

function renderPicker(onChange) {
  render(
    <DateTimePicker
      value={VALUE}
      minimumDate={VALUE}
      maximumDate={MAXIMUM_DATE}
      onChange={onChange}
    />
  );
}

test("one wheel picks the date and the time within the limits", () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    mode: "datetime",
    minimumDate: VALUE.getTime(),
    maximumDate: MAXIMUM_DATE.getTime()
  });
});

test("turning the wheel reports the new time", () => {
  const pickedDate = new Date(2030, 2, 12, 16, 30);
  const onChange = jest.fn();
  renderPicker(onChange);

  fireEvent(screen.root, "change", { nativeEvent: { timestamp: pickedDate.getTime() } });

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});

test("in Arabic the calendar is Gregorian, whatever the phone's is", async () => {
  await i18n.changeLanguage("ar");

  renderPicker();

  expect(screen.root.props.locale).toMatch(/^ar@calendar=gregorian/);
});

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal
} from "@react-native-community/datetimepicker/jest";
import { render, screen, userEvent } from "@testing-library/react-native";

import { DateTimePicker } from "@/adapters/date-time-picker";

const VALUE = new Date(2030, 2, 10, 9);
const LIMITS = { minimumDate: VALUE, maximumDate: new Date(2030, 2, 24, 9) };
const PICKED_DATE = new Date(2030, 2, 12, 16, 30);

const openDialog = jest.spyOn(DateTimePickerAndroid, "open");
const onChange = jest.fn();

beforeEach(() => jest.clearAllMocks());

async function openPicker() {
  render(<DateTimePicker value={VALUE} {...LIMITS} onChange={onChange} />);
  await userEvent.press(screen.getByRole("button", { name: /10 Mar.*9:00 AM/ }));
}

test("the date dialog leads to the time dialog for the picked day", async () => {
  mockAndroidDialogDateChange(PICKED_DATE);

  await openPicker();

  expect(openDialog.mock.calls.flat()).toMatchObject([
    { mode: "date", value: VALUE, ...LIMITS },
    { mode: "time", value: PICKED_DATE }
  ]);
});

test("the time is reported once, after both dialogs", async () => {
  mockAndroidDialogDateChange(PICKED_DATE);

  await openPicker();

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

test("dismissing the date dialog changes nothing", async () => {
  mockAndroidDialogDismissal();

  await openPicker();

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

import { Platform } from "react-native";

import { getMapUrl, getNavigationUrl, getSmsUrl } from "@/api/external-links";

const POINT = { lat: 31.9038123, lng: 35.2 };

test("a map link has five decimals", () => {
  expect(getMapUrl(POINT)).toBe("https://maps.google.com/?q=31.90381,35.20000");
});

test("a navigation link opens the platform's own navigation", () => {
  expect(getNavigationUrl(POINT)).toBe(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=31.90381,35.20000&dirflg=d",
      android: "geo:0,0?q=31.90381,35.20000"
    })
  );
});

test("an SMS link has the platform's separator and an escaped body", () => {
  expect(getSmsUrl("a&b ?\nش")).toBe(
    Platform.select({
      ios: "sms:&body=a%26b%20%3F%0A%D8%B4",
      android: "sms:?body=a%26b%20%3F%0A%D8%B4"
    })
  );
});

import { parseCoordinates } from "@/maps/parse-coordinates";

test.each([
  "31.905, 35.2",
  "31.905 35.2",
  "(31.905,35.2)",
  "٣١٫٩٠٥، ٣٥٫٢",
  "\u206631.90500, 35.20000\u2069",
  "31.905° N, 35.2° E",
  "31°54'18.0\"N 35°12'00.0\"E",
  "geo:31.905,35.2?z=17",
  "I am 100% here: https://maps.google.com/?q=31.905,35.2",
  "https://www.google.com/maps/@31.905,35.2,15.5z",
  "https://www.google.com/maps/place/Test/@31.1,35.1,17z/data=!3m1!8m2!3d31.905!4d35.2",
  "https://www.google.com/maps/search/?api=1&query=31.905%2C35.2",
  "https://www.google.com/maps/dir/?api=1&origin=31.1,35.1&destination=31.905,35.2",
  "https://maps.apple.com/?spn=0.01,0.01&ll=31.905,35.2&q=Pin",
  "https://waze.com/ul?ll=31.905%2C35.2&navigate=yes",
  "https://www.openstreetmap.org/?mlat=31.905&mlon=35.2#map=12/31.1/35.1",
  "https://www.openstreetmap.org/#map=17/31.905/35.2"
])("parseCoordinates reads %s", (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(31.905, 6),
    lng: expect.closeTo(35.2, 6)
  });
});

test.each(["-33.5, -70.25", "33.5° S, 70.25° W", "33°30'00\"S 70°15'00\"W"])(
  "parseCoordinates reads the southern and western point %s",
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.5, lng: -70.25 });
  }
);

test.each([
  "Ramallah",
  "31.905",
  "12, 14",
  "91.5, 35.2",
  "31.9, 181.5",
  "1031.9, 35.2",
  "https://maps.app.goo.gl/AbC123"
])("parseCoordinates finds no point in %s", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

/** Every value that is specific to the service area, the West Bank. */
export const SERVICE_AREA = {
  currencySymbol: "₪",
  countryCode: "PS",
  /** Palestinian mobiles start with 056 or 059. Any other local 05 number is an Israeli SIM. */
  foreignMobile: { pattern: /^\+9705[^69]/, countryCode: "IL" },
  center: { lat: 31.9038, lng: 35.2034 },
  bounds: { minLat: 31.33, maxLat: 32.56, minLng: 34.87, maxLng: 35.58 },
  /** First day of the week as a date-fns index: Saturday. */
  weekStartsOn: 6,
  emergencyNumbers: { police: "100", ambulance: "101", civilDefense: "102" },
  functionsRegion: "europe-west1"
};

export const LANGUAGES = ["ar", "en"];

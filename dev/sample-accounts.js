/** The accounts behind the dev toolbar's one-tap logins. */
export const TEST_LOGINS = [
  { id: "test-customer", role: "customer", name: "Layla Haddad", phone: "+970599000101" },
  {
    id: "test-driver",
    role: "driver",
    name: "Omar Nasser",
    phone: "+970599000102",
    vehicle: { plate: "6-1207-95", capacity: "large" }
  },
  { id: "test-agent", role: "agent", name: "Rana Saleh", phone: "+970599000103" }
];

export const SIMULATED_CUSTOMER = {
  id: "simulated-customer",
  role: "customer",
  name: "Huda Mansour"
};

/** `priceRatio` scales the estimate in the driver's offers. */
export const SIMULATED_DRIVERS = [
  {
    account: {
      id: "simulated-driver-1",
      role: "driver",
      name: "Samer Khalil",
      ratingAvg: 4.9,
      ratingCount: 212,
      vehicle: { plate: "6-4821-93", capacity: "large" }
    },
    position: { lat: 31.9122, lng: 35.2121 },
    priceRatio: 1.05,
    offerDelayMs: 2000
  },
  {
    account: {
      id: "simulated-driver-2",
      role: "driver",
      name: "Yousef Awad",
      ratingAvg: 4.7,
      ratingCount: 58,
      vehicle: { plate: "9-3310-90", services: ["cargo", "furniture", "tow"] }
    },
    position: { lat: 31.9395, lng: 35.2045 },
    priceRatio: 0.92,
    offerDelayMs: 5000
  }
];

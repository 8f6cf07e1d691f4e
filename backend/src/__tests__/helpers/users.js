import { randomUUID } from "node:crypto";

export const PICKUP = { lat: 31.903812, lng: 35.203456 };
const KM_PER_LATITUDE_DEGREE = 111.195;
const CONTACTS_BY_ROLE = {
  customer: { name: "Layla Haddad", phone: "+970599123456" },
  driver: { name: "Omar Khalil", phone: "+970598765432" },
  agent: { name: "Rana Saleh", phone: "+970599000111" }
};

export function getPointNorthOfPickup(distanceKm) {
  return { lat: PICKUP.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: PICKUP.lng };
}

export async function createUser({ firestore, clock }, role, fields) {
  const userId = `${role}-${randomUUID()}`;
  await firestore.doc(`users/${userId}`).set({
    role,
    ...CONTACTS_BY_ROLE[role],
    email: `${userId}@example.com`,
    language: "en",
    ratingAvg: 0,
    ratingCount: 0,
    activeJobId: null,
    createdAt: clock.getTimestamp(),
    deletedAt: null,
    ...fields
  });
  return userId;
}

export const createCustomer = (backend) => createUser(backend, "customer");
export const createAgent = (backend) => createUser(backend, "agent");

/** Writes what a driver's app does: a vehicle, and a presence `distanceKm` from the pickup. */
export async function setDriverOnline(backend, driverId, options = {}) {
  const { distanceKm = 2, vehicle, presence } = options;
  await backend.firestore
    .batch()
    .set(backend.firestore.doc(`vehicles/${driverId}`), {
      driverId,
      services: ["tow", "cargo", "furniture"],
      plate: "6-1234-95",
      capacity: "medium",
      photoUrl: "data:image/jpeg;base64,AAAA",
      ...vehicle
    })
    .set(backend.firestore.doc(`presence/${driverId}`), {
      driverId,
      online: true,
      ...getPointNorthOfPickup(distanceKm),
      heading: 0,
      updatedAt: backend.clock.getTimestamp(),
      ...presence
    })
    .commit();
}

export async function createDriver(backend, { user, ...options } = {}) {
  const driverId = await createUser(backend, "driver", user);
  await setDriverOnline(backend, driverId, options);
  return driverId;
}

export function updatePresence({ firestore, clock }, driverId, fields) {
  return firestore
    .doc(`presence/${driverId}`)
    .update({ updatedAt: clock.getTimestamp(), ...fields });
}

/** Requests a sign-in code for `email` and returns the code that was mailed. */
export async function requestCode(backend, email) {
  await backend.call("requestCode", null, { email, language: "en" });
  return backend.mailer.sendSignInCode.mock.lastCall[0].code;
}

/** Verifies `code` and returns the user id in the resulting custom token. */
export async function verifyCode(backend, email, code) {
  const { token } = await backend.call("verifyCode", null, { email, code });
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url")).uid;
}

export const signIn = async (backend, email) =>
  verifyCode(backend, email, await requestCode(backend, email));

export async function signUp(backend, { email, ...profile }) {
  const userId = await signIn(backend, email);
  await backend.call("createProfile", userId, { language: "en", ...profile });
  return userId;
}

export const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

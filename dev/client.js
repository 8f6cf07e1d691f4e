import { randomUUID } from "node:crypto";

import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { deleteApp, initializeApp } from "firebase/app";
import { getAuth } from "firebase/auth";
import { doc, getDoc, getFirestore, serverTimestamp, setDoc } from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";

import { CLIENT_CONFIG, LOOPBACK_HOST, PROJECT_ID } from "./emulator-config.js";
import { connectToEmulators, signInAs } from "./emulator-connection.js";

/**
 * Returns a Node client that acts through the client SDK and the rules, as the user of the
 * credential that `signIn({ auth, callFunction })` resolves to.
 */
export async function connectClient(signIn, { projectId = PROJECT_ID, ports } = {}) {
  const app = initializeApp({ ...CLIENT_CONFIG, projectId }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, SERVICE_AREA.functionsRegion);
  connectToEmulators({ auth, firestore, functions }, LOOPBACK_HOST, ports);
  const callFunction = async (name, input = {}) =>
    (await httpsCallable(functions, name)(input)).data;
  const userId = (await signIn({ auth, callFunction })).user.uid;
  const readDocument = async (path) => (await getDoc(doc(firestore, path))).data();

  async function sendOffer(jobId, { price, etaMin }, readData = readDocument) {
    const [driver, { capacity }] = await Promise.all([
      readData(`users/${userId}`),
      readData(`vehicles/${userId}`)
    ]);
    const { name: driverName, ratingAvg, ratingCount } = driver;
    const offer = {
      jobId,
      driverId: userId,
      price,
      etaMin,
      driverName,
      ratingAvg,
      ratingCount,
      capacity
    };
    await setDoc(doc(firestore, `jobs/${jobId}/offers/${userId}`), {
      ...offer,
      status: "pending",
      createdAt: serverTimestamp()
    });
  }

  function reportPosition({ lat, lng, heading = 0 }) {
    const presence = {
      driverId: userId,
      online: true,
      lat,
      lng,
      heading,
      updatedAt: serverTimestamp()
    };
    return setDoc(doc(firestore, `presence/${userId}`), presence, { merge: true });
  }

  function sendMessage(threadId, body, quickReplyKey = null, messageId = randomUUID()) {
    const message = {
      threadId,
      senderId: userId,
      body,
      quickReplyKey,
      sentAt: serverTimestamp(),
      deliveredAt: null
    };
    return setDoc(doc(firestore, `threads/${threadId}/messages/${messageId}`), message);
  }

  return {
    id: userId,
    firestore,
    callFunction,
    sendOffer,
    reportPosition,
    sendMessage,
    close: () => deleteApp(app)
  };
}

/** Returns a client of the dev project that acts as `userId`. */
export function createClient(userId) {
  return connectClient(({ auth }) => signInAs(auth, userId));
}

import { randomUUID } from "node:crypto";

import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { deleteApp, initializeApp } from "firebase/app";
import { getAuth } from "firebase/auth";
import { doc, getDoc, getFirestore, serverTimestamp, setDoc } from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";

import { CLIENT_CONFIG } from "./emulator-config.js";
import { connectToEmulators, signInAs } from "./emulator-connection.js";

/** Returns a Node client that acts as `userId` through the client SDK and the rules. */
export async function createClient(userId) {
  const app = initializeApp(CLIENT_CONFIG, randomUUID());
  const { auth, firestore, functions } = connectToEmulators({
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, SERVICE_AREA.functionsRegion)
  });
  await signInAs(auth, userId);
  const readDocument = async (path) => (await getDoc(doc(firestore, path))).data();

  async function sendOffer(jobId, { price, etaMin }) {
    const [driver, { capacity }] = await Promise.all([
      readDocument(`users/${userId}`),
      readDocument(`vehicles/${userId}`)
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

  function sendMessage(threadId, body, quickReplyKey = null) {
    const message = {
      threadId,
      senderId: userId,
      body,
      quickReplyKey,
      sentAt: serverTimestamp(),
      deliveredAt: null
    };
    return setDoc(doc(firestore, `threads/${threadId}/messages/${randomUUID()}`), message);
  }

  return {
    id: userId,
    firestore,
    callFunction: async (name, input = {}) => (await httpsCallable(functions, name)(input)).data,
    sendOffer,
    reportPosition,
    sendMessage,
    close: () => deleteApp(app)
  };
}

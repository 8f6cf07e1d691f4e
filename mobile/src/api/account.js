import { signInWithCustomToken, signOut } from "firebase/auth";
import { setDoc, updateDoc } from "firebase/firestore";

import { getAdapters } from "@/adapters/registry";
import { getDocumentRef } from "@/api/documents";
import { callFunction, withTimeout } from "@/api/requests";

export async function signInWithCode(email, code) {
  const { token } = await callFunction("verifyCode", { email, code });
  await signInWithCustomToken(getAdapters().firebase.auth, token);
}

export function signOutLocally() {
  return signOut(getAdapters().firebase.auth);
}

export async function deleteAccount() {
  await callFunction("deleteAccount");
  await signOutLocally();
}

export function updateProfile(userId, changes) {
  return withTimeout(updateDoc(getDocumentRef("users", userId), changes));
}

export function saveVehicle(driverId, vehicle) {
  return withTimeout(setDoc(getDocumentRef("vehicles", driverId), { driverId, ...vehicle }));
}

import { deleteDoc, serverTimestamp, setDoc } from "firebase/firestore";

import { getDocumentRef } from "@/api/documents";
import { withTimeout } from "@/api/requests";

const getSavedAddressRef = (userId, addressId) =>
  getDocumentRef("users", userId, "savedAddresses", addressId);

export function saveAddress(userId, addressId, { lat, lng, address }) {
  const savedAddress = { lat, lng, address, updatedAt: serverTimestamp() };
  return withTimeout(setDoc(getSavedAddressRef(userId, addressId), savedAddress));
}

export function deleteSavedAddress(userId, addressId) {
  return withTimeout(deleteDoc(getSavedAddressRef(userId, addressId)));
}

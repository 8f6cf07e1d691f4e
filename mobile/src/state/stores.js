import { useBookingStore } from "@/state/booking-store";
import { useChatStore, useReadMarkerStore } from "@/state/chat-store";
import { useDriverStore } from "@/state/driver-store";
import { useJobCache } from "@/state/job-cache";
import { useLanguageStore } from "@/state/language-store";
import { useLocationStore } from "@/state/location-store";
import { useOutboxStore } from "@/state/outbox-store";
import { usePushStore } from "@/state/push-store";
import { useSessionStore } from "@/state/session-store";

// The session is first, so that its background processes stop before the rest is cleared.
const USER_STORES = [
  useSessionStore,
  useJobCache,
  useOutboxStore,
  useReadMarkerStore,
  useChatStore,
  useDriverStore,
  useBookingStore,
  useLocationStore,
  usePushStore
];

export async function loadStores() {
  await Promise.all([useLanguageStore, ...USER_STORES].map((store) => store.persist?.rehydrate()));
}

/** Removes everything about the user from memory and AsyncStorage. The language stays. */
export function clearUserStores() {
  USER_STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

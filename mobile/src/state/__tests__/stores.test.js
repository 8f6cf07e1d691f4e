import AsyncStorage from "@react-native-async-storage/async-storage";

import { useReadMarkerStore } from "@/state/chat-store";
import { useDriverStore } from "@/state/driver-store";
import { useJobCache } from "@/state/job-cache";
import { useLanguageStore } from "@/state/language-store";
import { useOutboxStore } from "@/state/outbox-store";
import { usePushStore } from "@/state/push-store";
import { useSessionStore } from "@/state/session-store";
import { clearUserStores, loadStores } from "@/state/stores";

// What a released version has stored. A new format gets a new file, and this one never changes.
import formatOne from "./storage-format-1.json";

const STORES_BY_KEY = {
  "shayyal.session": useSessionStore,
  "shayyal.jobs": useJobCache,
  "shayyal.outbox": useOutboxStore,
  "shayyal.readMarkers": useReadMarkerStore,
  "shayyal.driver": useDriverStore,
  "shayyal.push": usePushStore,
  "shayyal.language": useLanguageStore
};

beforeEach(() => {
  clearUserStores();
  return AsyncStorage.multiSet(
    Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)])
  );
});

test.each(Object.keys(formatOne))("%s of format 1 opens whole", async (key) => {
  await loadStores();

  expect(STORES_BY_KEY[key].getState()).toEqual(formatOne[key].state);
});

test("a truncated entry does not keep the others from opening", async () => {
  await AsyncStorage.setItem("shayyal.jobs", '{"state":{"unfinishedJobs":[{"id"');

  await loadStores();

  expect(useJobCache.getState().unfinishedJobs).toEqual([]);
  expect(useOutboxStore.getState().messages).toHaveLength(2);
});

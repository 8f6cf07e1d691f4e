import { randomUUID } from "expo-crypto";
import { create } from "zustand";

export const DEFAULT_DETAILS = {
  tow: { vehicleType: "car", rolls: true },
  cargo: { load: "small" },
  furniture: { rooms: 1, floor: 0, elevator: false }
};

const EMPTY_DRAFT = {
  jobId: null,
  service: "tow",
  details: DEFAULT_DETAILS.tow,
  pickup: null,
  drop: null,
  note: "",
  scheduledAt: null,
  isSent: false
};

/** The request being written. `pickup` and `drop` are `{lat, lng, address}`. */
export const useBookingStore = create(() => EMPTY_DRAFT);

/** Each change takes a new `jobId`, so only a repeat of the same request counts as a duplicate. */
export function updateDraft(changes) {
  const draft = useBookingStore.getState();
  const hasChanged = JSON.stringify({ ...draft, ...changes }) !== JSON.stringify(draft);
  if (hasChanged) useBookingStore.setState({ ...changes, jobId: randomUUID() });
}

export function startDraft(fields) {
  useBookingStore.setState({ ...EMPTY_DRAFT, ...fields, jobId: randomUUID() });
}

/** Resumes an unsent draft for the same service. The pickup follows the device again. */
export function selectService(service) {
  const draft = useBookingStore.getState();
  const canResume = service === draft.service && !draft.isSent;
  startDraft(
    canResume ? { ...draft, pickup: null } : { service, details: DEFAULT_DETAILS[service] }
  );
}

export function markDraftSent() {
  useBookingStore.setState({ isSent: true });
}

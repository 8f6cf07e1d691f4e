import { startDraftFromJob } from "@/screens/customer/booking/request-again";
import {
  markDraftSent,
  selectService,
  startDraft,
  updateDraft,
  useBookingStore
} from "@/state/booking-store";

const DROP = { lat: 31.9696, lng: 35.1941, address: "Birzeit" };
const NEXT_WEEK_MS = Date.now() + 7 * 86_400_000;
const DRAFT = {
  service: "cargo",
  details: { load: "large" },
  drop: DROP,
  note: "Fragile",
  scheduledAt: NEXT_WEEK_MS
};

const getDraft = useBookingStore.getState;

beforeEach(() => startDraft(DRAFT));

test("an unchanged draft keeps its job id, so that a repeat creates no second job", () => {
  const { jobId } = getDraft();

  updateDraft({ drop: { ...DROP }, details: { load: "large" } });

  expect(getDraft().jobId).toBe(jobId);
});

test("a changed draft takes a new job id", () => {
  const { jobId } = getDraft();

  updateDraft({ details: { load: "small" } });

  expect(getDraft().jobId).not.toBe(jobId);
});

test("choosing the same service resumes an unsent draft", () => {
  selectService("cargo");

  expect(getDraft()).toMatchObject(DRAFT);
});

test("choosing the same service starts anew after the draft was sent", () => {
  markDraftSent();

  selectService("cargo");

  expect(getDraft()).toMatchObject({ drop: null, note: "", scheduledAt: null });
});

test.each([
  ["keeps a future time", NEXT_WEEK_MS, NEXT_WEEK_MS],
  ["drops a past time", 1000, null]
])("repeating a scheduled job %s", (_behavior, scheduledAt, expectedTime) => {
  startDraftFromJob({ pickupAddress: "Ramallah", dropAddress: "Birzeit", scheduledAt });

  expect(getDraft().scheduledAt).toBe(expectedTime);
});

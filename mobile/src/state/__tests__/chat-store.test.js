import { renderHook } from "@testing-library/react-native";

import { markThreadRead, setLatestMessages, useUnreadCount } from "@/state/chat-store";

/** The driver wrote at times 1, 2 and 4, and the customer at time 3. */
function countUnreadMessages(threadId) {
  const messages = [4, 3, 2, 1].map((sentAt) => ({
    threadId,
    sentAt,
    senderId: sentAt === 3 ? "customer" : "driver"
  }));
  setLatestMessages(threadId, messages, "customer");
  return renderHook(() => useUnreadCount(threadId)).result.current;
}

test("a message stays unread although the user's queued one is stamped after it", () => {
  markThreadRead("job-1", 1);

  expect(countUnreadMessages("job-1")).toBe(2);
});

test("on a new phone, only the messages after the user's last one are unread", () => {
  expect(countUnreadMessages("job-2")).toBe(1);
});

const SUPPORT_THREAD_PREFIX = "support_";

/** Each user has one support thread. A job id is a UUID, so it never has this prefix. */
export const getSupportThreadId = (userId) => SUPPORT_THREAD_PREFIX + userId;
export const isSupportThreadId = (threadId) => threadId.startsWith(SUPPORT_THREAD_PREFIX);

/** Texts by `quickReplyKey` and language, shared by the chat screen and push notifications. */
export const QUICK_REPLIES = {
  im_here: { en: "I'm here", ar: "أنا في الموقع" },
  where_are_you: { en: "Where are you?", ar: "أين أنت؟" },
  call_me: { en: "Call me", ar: "اتصل بي" },
  on_my_way: { en: "On my way", ar: "أنا في الطريق" },
  thank_you: { en: "Thank you", ar: "شكرًا لك" }
};

/** Returns the text of `message` for a reader of `language`. */
export function getMessageText(message, language) {
  return QUICK_REPLIES[message.quickReplyKey]?.[language] ?? message.body;
}

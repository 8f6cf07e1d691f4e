export { JobChatScreen as default } from "@/screens/chat/job-chat-screen";

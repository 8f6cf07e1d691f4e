export { SupportChatScreen as default } from "@/screens/chat/support-chat-screen";

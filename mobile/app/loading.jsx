export { ProfileLoadingScreen as default } from "@/screens/auth/profile-loading-screen";

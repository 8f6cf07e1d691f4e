export { TrackingScreen as default } from "@/screens/customer/tracking/tracking-screen";

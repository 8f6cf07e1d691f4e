export { DriverHistoryScreen as default } from "@/screens/driver/driver-history-screen";

export { DriverTabs as default } from "@/screens/driver/driver-tabs";

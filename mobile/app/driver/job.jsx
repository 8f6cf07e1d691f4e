export { DriverJobScreen as default } from "@/screens/driver/job/driver-job-screen";

export { JobsScreen as default } from "@/screens/customer/jobs-screen";

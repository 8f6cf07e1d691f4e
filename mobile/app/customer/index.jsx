export { RequestHomeScreen as default } from "@/screens/customer/home/request-home-screen";

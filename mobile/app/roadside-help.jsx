export { RoadsideHelpScreen as default } from "@/screens/customer/roadside-help-screen";

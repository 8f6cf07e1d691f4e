export { LocationsScreen as default } from "@/screens/customer/booking/locations-screen";

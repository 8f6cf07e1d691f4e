export { VehicleScreen as default } from "@/screens/driver/vehicle-screen";

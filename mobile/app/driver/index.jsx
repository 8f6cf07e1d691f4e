export { RequestsScreen as default } from "@/screens/driver/requests/requests-screen";

export { EstimateScreen as default } from "@/screens/customer/booking/estimate-screen";

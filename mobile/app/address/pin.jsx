export { AddressPinScreen as default } from "@/screens/customer/address/address-pin-screen";

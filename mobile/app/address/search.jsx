export { AddressSearchScreen as default } from "@/screens/customer/address/address-search-screen";

export { SavedAddressesScreen as default } from "@/screens/customer/address/saved-addresses-screen";

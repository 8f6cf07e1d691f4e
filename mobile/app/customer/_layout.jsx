export { CustomerTabs as default } from "@/screens/customer/customer-tabs";

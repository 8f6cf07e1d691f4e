export { JobDetailScreen as default } from "@/screens/job/job-detail-screen";

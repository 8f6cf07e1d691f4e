import { Redirect } from "expo-router";

import { useSessionStage } from "@/state/session-store";

const HOME_PATHS = {
  signedOut: "/welcome",
  loading: "/loading",
  onboarding: "/onboarding",
  customer: "/customer",
  driver: "/driver",
  agent: "/agent"
};

export function EntryRedirect() {
  return <Redirect href={HOME_PATHS[useSessionStage()]} />;
}

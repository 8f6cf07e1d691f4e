import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { Banner } from "@/components/banner";
import { locateDevice, selectLocationProblem, useLocationStore } from "@/state/location-store";

/** Returns the `{label, onPress}` that resolves a location `problem`. */
export function useLocationRecoveryAction(problem) {
  const { t } = useTranslation();
  const { linking } = getAdapters();
  const requestPosition = () => locateDevice({ canPrompt: true });
  if (problem === "noFix") return { label: t("common.tryAgain"), onPress: requestPosition };
  if (problem === "undetermined") return { label: t("location.allow"), onPress: requestPosition };
  return {
    label: t("common.openSettings"),
    onPress: problem === "disabled" ? linking.openLocationSettings : linking.openSettings
  };
}

/** Explains why the exact position is unknown, followed by `hint`. Renders nothing if it is known. */
export function LocationBanner({ hint = "" }) {
  const { t } = useTranslation();
  const problem = useLocationStore(selectLocationProblem);
  const recoveryAction = useLocationRecoveryAction(problem);
  if (!problem) return null;
  return (
    <Banner
      icon="locate-off"
      message={`${t(`location.problem.${problem}`)} ${hint}`.trim()}
      action={recoveryAction}
    />
  );
}

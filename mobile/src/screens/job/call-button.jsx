import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { getCallUrl } from "@/api/external-links";
import { IconButton } from "@/components/icon-button";

export function dialPhone(phone) {
  getAdapters().linking.openUrl(getCallUrl(phone));
}

/** Renders nothing without a `phone`, which a job has only while it is active. */
export function CallButton({ phone }) {
  const { t } = useTranslation();
  if (!phone) return null;
  return <IconButton icon="phone" label={t("job.call")} onPress={() => dialPhone(phone)} />;
}

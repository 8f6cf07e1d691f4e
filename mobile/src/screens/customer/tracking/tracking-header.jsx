import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { ScreenHeader } from "@/components/screen-header";
import { SupportButton } from "@/screens/chat/support-button";

export function TrackingHeader({ jobId, children }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader>
      {children}
      <IconButton
        icon="receipt-text"
        label={t("job.detailTitle")}
        onPress={() => router.navigate(`/jobs/${jobId}`)}
      />
      <SupportButton jobId={jobId} />
    </ScreenHeader>
  );
}

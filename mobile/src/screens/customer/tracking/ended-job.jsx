import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getErrorReason } from "@/api/requests";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { navigateBack } from "@/components/navigation";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { useAnnouncement } from "@/components/use-announcement";
import { formatPriceRange } from "@/i18n/format";
import { startDraftFromJob } from "@/screens/customer/booking/request-again";
import { useJobCreation } from "@/screens/customer/booking/use-job-creation";
import { formatCancelNote } from "@/screens/job/cancel-reasons";

/** An expired or cancelled job. Unless the customer ended it, one tap requests it again. */
export function EndedJob({ job, header }) {
  const { t } = useTranslation();
  const creation = useJobCreation();
  const cause = job.cancelReason ?? "expired";
  const title = t(`ended.title.${cause}`);
  useAnnouncement(title);

  function retryRequest() {
    // A second attempt keeps the draft's job id, in case the first one reached the server.
    if (creation.isIdle) startDraftFromJob(job);
    creation.mutate(job.estMid, {
      onError(error) {
        if (getErrorReason(error) === "price_changed") router.replace("/booking/estimate");
      }
    });
  }

  const retryFooter = (
    <>
      <ErrorBanner error={creation.error} />
      <Button
        icon="rotate-ccw"
        label={t("ended.retry", { price: formatPriceRange(job.estMin, job.estMax) })}
        requiresNetwork
        isBusy={creation.isPending}
        onPress={retryRequest}
      />
      <Button variant="link" isSmall label={t("common.notNow")} onPress={navigateBack} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        cause === "customer" ? (
          <Button label={t("common.done")} onPress={navigateBack} />
        ) : (
          retryFooter
        )
      }
    >
      <StateMessage
        icon={cause === "expired" ? "hourglass" : "ban"}
        tone={cause === "expired" ? "warning" : "danger"}
        service={job.service}
        title={title}
        body={`${formatCancelNote(job)}\n${t(`ended.body.${cause}`)}`.trim()}
      />
    </Screen>
  );
}

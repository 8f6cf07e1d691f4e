import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { fetchEarnings, HISTORY_QUERY_KEY } from "@/api/jobs";
import { Card } from "@/components/card";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { formatPrice } from "@/i18n/format";
import { EarningsChart } from "@/screens/driver/earnings/earnings-chart";
import { getEarningsPeriods } from "@/screens/driver/earnings/earnings-periods";
import { getServerTimeMs } from "@/state/server-clock";
import { useProfile } from "@/state/session-store";

async function fetchEarningsSummary(driverId) {
  const periods = getEarningsPeriods(getServerTimeMs());
  const fetchPeriod = async (period) => ({ ...period, ...(await fetchEarnings(driverId, period)) });
  const [week, month, ...days] = await Promise.all(
    [periods.week, periods.month, ...periods.days].map(fetchPeriod)
  );
  return { week, month, days };
}

function TotalCard({ label, total, isFeatured = false }) {
  const { t } = useTranslation();
  return (
    <Card accessible isHighlighted={isFeatured} className={isFeatured ? "" : "flex-1"}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={isFeatured ? "display" : "heading"}>{formatPrice(total.amount)}</Text>
      <Text variant="caption" tone="tertiary">
        {t("earnings.jobCount", { count: total.jobCount })}
      </Text>
    </Card>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const driverId = useProfile().id;
  const {
    data: summary,
    error,
    refetch
  } = useQuery({
    queryKey: [HISTORY_QUERY_KEY, "earnings"],
    queryFn: () => fetchEarningsSummary(driverId)
  });

  return (
    <Screen header={<ScreenHeader title={t("earnings.title")} />}>
      {summary ? (
        <>
          <TotalCard isFeatured label={t("time.today")} total={summary.days.at(-1)} />
          <View className="flex-row gap-3">
            <TotalCard label={t("earnings.week")} total={summary.week} />
            <TotalCard label={t("earnings.month")} total={summary.month} />
          </View>
          <Section title={t("earnings.chart")}>
            <EarningsChart days={summary.days} />
          </Section>
          <Text variant="caption" tone="tertiary">
            {t("earnings.basis")}
          </Text>
        </>
      ) : (
        <PendingState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { ValueRow } from "@/components/value-row";
import { formatPrice } from "@/i18n/format";

/** The itemised `estMid` of an estimate or a job, and the agreed price once there is one. */
export function PriceBreakdown({ estimate }) {
  const { t } = useTranslation();
  const { priceBreakdown, estMid, agreedPrice } = estimate;
  return (
    <Card className="gap-2">
      {priceBreakdown.map(({ type, quantity, unitPrice, amount }) => (
        <ValueRow
          key={type}
          label={t(`price.item.${type}`, { count: quantity, unitPrice: formatPrice(unitPrice) })}
          value={formatPrice(amount)}
        />
      ))}
      <Divider />
      <ValueRow
        label={agreedPrice ? t("price.estimate") : t("price.ifAutoAssigned")}
        value={formatPrice(estMid)}
        isEmphasized={!agreedPrice}
      />
      {agreedPrice ? (
        <ValueRow label={t("price.agreed")} value={formatPrice(agreedPrice)} isEmphasized />
      ) : null}
    </Card>
  );
}

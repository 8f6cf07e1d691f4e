import { createOfferPriceSchema } from "@shayyal/backend/domain/job-schemas";
import { getOfferPriceRange } from "@shayyal/backend/domain/pricing";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Button } from "@/components/button";
import { CountdownLabel } from "@/components/countdown";
import { ErrorBanner } from "@/components/error-banner";
import { FormField } from "@/components/form-field";
import { ModalSheet } from "@/components/modal-sheet";
import { useSchemaForm } from "@/components/use-schema-form";
import { formatPrice } from "@/i18n/format";

/** `offerMutation` is the mutation that sends a price. */
export function OfferSheet({ request, offerMutation, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ price: createOfferPriceSchema(request.estMid) }), {
    price: String(request.estMid)
  });
  const submitPrice = form.handleSubmit(({ price }) =>
    offerMutation.mutate(price, { onSuccess: onClose })
  );
  const { minPrice, maxPrice } = getOfferPriceRange(request.estMid);

  return (
    <ModalSheet
      title={t("offer.title")}
      body={t("offer.range", {
        estimate: formatPrice(request.estMid),
        min: formatPrice(minPrice),
        max: formatPrice(maxPrice)
      })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={offerMutation.error} />
          <Button
            label={t("offer.submit")}
            requiresNetwork
            isBusy={offerMutation.isPending}
            onPress={submitPrice}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="price"
        label={t("offer.price")}
        icon="banknote"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <CountdownLabel deadlineMs={request.offersCloseAt} />
    </ModalSheet>
  );
}

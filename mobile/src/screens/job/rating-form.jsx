import { ratingSchema } from "@shayyal/backend/domain/job-schemas";
import { MAX_STARS } from "@shayyal/backend/domain/limits";
import { useMutation } from "@tanstack/react-query";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { callFunction } from "@/api/requests";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FieldError } from "@/components/field-error";
import { FormField } from "@/components/form-field";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useSchemaForm } from "@/components/use-schema-form";
import { formatFirstName } from "@/i18n/format";
import { formatIssue } from "@/i18n/format-error";
import { getCounterpart } from "@/screens/job/job-parties";
import { useProfile } from "@/state/session-store";

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** Returns the state that `RatingFields` and `RatingButton` share. */
export function useRating(job) {
  const { role } = useProfile();
  const form = useSchemaForm(ratingSchema, { stars: 0, comment: "" });
  const submission = useMutation({
    mutationFn: (rating) => callFunction("rateJob", { jobId: job.id, ...rating })
  });
  return { form, submission, counterpart: getCounterpart(job, role) };
}

export function RatingFields({ rating }) {
  const { t } = useTranslation();
  const { control } = rating.form;
  const { field, fieldState } = useController({ control, name: "stars" });
  return (
    <View className="gap-3">
      <View className="items-center gap-1">
        <Text role="heading" variant="subheading" isCentered>
          {t("rating.question", { name: formatFirstName(rating.counterpart.name) })}
        </Text>
        <View role="radiogroup" className="flex-row gap-1">
          {STAR_COUNTS.map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-label={t("rating.stars", { count })}
              aria-checked={count === field.value}
              onPress={() => field.onChange(count)}
              className="items-center justify-center"
            >
              <Icon
                name="star"
                size={36}
                color={count <= field.value ? "warning" : "tertiary"}
                isFilled={count <= field.value}
              />
            </Touchable>
          ))}
        </View>
        <FieldError message={formatIssue(fieldState.error)} />
      </View>
      <FormField control={control} name="comment" multiline label={t("rating.comment")} />
    </View>
  );
}

export function RatingButton({ rating, variant }) {
  const { t } = useTranslation();
  const { form, submission } = rating;
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        variant={variant}
        label={t("rating.send")}
        requiresNetwork
        isBusy={submission.isPending}
        onPress={form.handleSubmit((values) => submission.mutate(values))}
      />
    </>
  );
}

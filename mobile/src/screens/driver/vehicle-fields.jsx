import { SERVICES, SIZE_CLASSES } from "@shayyal/backend/domain/services";
import { useMutation } from "@tanstack/react-query";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { getAdapters } from "@/adapters/registry";
import { Card } from "@/components/card";
import { Chip } from "@/components/chip";
import { FieldError } from "@/components/field-error";
import { Section } from "@/components/section";
import { SegmentedControl } from "@/components/segmented-control";
import { SelectionMark } from "@/components/selection-mark";
import { ServiceTile } from "@/components/service-tile";
import { Text } from "@/components/text";
import { formatIssue } from "@/i18n/format-error";

export function ServicesField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "services" });

  function toggleService(service) {
    const isSelected = field.value.includes(service);
    field.onChange(
      isSelected ? field.value.filter((other) => other !== service) : [...field.value, service]
    );
  }

  return (
    <Section title={t("vehicle.services")}>
      <View className="flex-row gap-2.5">
        {SERVICES.map((service) => {
          const isSelected = field.value.includes(service);
          return (
            <ServiceTile
              key={service}
              service={service}
              role="checkbox"
              aria-checked={isSelected}
              isHighlighted={isSelected}
              onPress={() => toggleService(service)}
            >
              <View className="mt-1">
                <SelectionMark isSelected={isSelected} />
              </View>
            </ServiceTile>
          );
        })}
      </View>
      <FieldError message={formatIssue(fieldState.error)} />
    </Section>
  );
}

export function CapacityField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "capacity" });
  return (
    <Section title={t("vehicle.capacity")}>
      <SegmentedControl
        label={t("vehicle.capacity")}
        options={SIZE_CLASSES}
        getOptionLabel={(size) => t(`size.${size}`)}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption" tone="tertiary">
        {t(`loadExample.${field.value}`)}
      </Text>
    </Section>
  );
}

export function PhotoField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "photoUrl" });
  const photoMutation = useMutation({
    mutationFn: () => getAdapters().pickPhoto(),
    onSuccess(photoUrl) {
      if (photoUrl) field.onChange(photoUrl);
    }
  });

  return (
    <Section title={t("vehicle.photo")}>
      <Card
        padding="none"
        onPress={() => photoMutation.mutate()}
        className={`h-36 items-center ${field.value ? "justify-end" : "justify-center"}`}
      >
        {field.value ? (
          <Image source={{ uri: field.value }} className="absolute h-full w-full" />
        ) : null}
        <View className="m-2 rounded-full bg-overlay">
          <Chip
            icon="camera"
            label={field.value ? t("vehicle.changePhoto") : t("vehicle.addPhoto")}
          />
        </View>
      </Card>
      <FieldError
        message={photoMutation.isError ? t("vehicle.photoFailed") : formatIssue(fieldState.error)}
      />
    </Section>
  );
}

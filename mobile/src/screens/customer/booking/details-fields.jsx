import { MAX_FLOOR, MAX_ROOMS, MIN_ROOMS } from "@shayyal/backend/domain/limits";
import { SIZE_CLASSES, VEHICLE_TYPES } from "@shayyal/backend/domain/services";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/segmented-control";
import { Stepper } from "@/components/stepper";
import { SwitchRow } from "@/components/switch-row";
import { Text } from "@/components/text";

function TowFields({ bindField }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t("booking.vehicleType")}
        options={VEHICLE_TYPES}
        getOptionLabel={(type) => t(`vehicleType.${type}`)}
        {...bindField("vehicleType")}
      />
      <SwitchRow label={t("booking.rolls")} {...bindField("rolls")} />
    </>
  );
}

function CargoFields({ bindField }) {
  const { t } = useTranslation();
  const loadField = bindField("load");
  return (
    <>
      <SegmentedControl
        label={t("booking.load")}
        options={SIZE_CLASSES}
        getOptionLabel={(size) => t(`size.${size}`)}
        {...loadField}
      />
      <Text variant="caption" tone="tertiary">
        {t(`loadExample.${loadField.value}`)}
      </Text>
    </>
  );
}

function FurnitureFields({ bindField }) {
  const { t } = useTranslation();
  return (
    <>
      <Stepper label={t("booking.rooms")} min={MIN_ROOMS} max={MAX_ROOMS} {...bindField("rooms")} />
      <Stepper label={t("booking.floor")} min={0} max={MAX_FLOOR} {...bindField("floor")} />
      <SwitchRow label={t("booking.elevator")} {...bindField("elevator")} />
    </>
  );
}

const FIELDS_BY_SERVICE = { tow: TowFields, cargo: CargoFields, furniture: FurnitureFields };

export function DetailsFields({ service, details, onChange }) {
  const Fields = FIELDS_BY_SERVICE[service];
  const bindField = (name) => ({
    value: details[name],
    onChange: (value) => onChange({ ...details, [name]: value })
  });
  return (
    <View className="gap-1.5">
      <Fields bindField={bindField} />
    </View>
  );
}

import { vehicleSchema } from "@shayyal/backend/domain/vehicle-schema";
import { useTranslation } from "react-i18next";

import { saveVehicle } from "@/api/account";
import { Banner } from "@/components/banner";
import { EditScreen } from "@/components/edit-screen";
import { FormField } from "@/components/form-field";
import { PendingScreen } from "@/components/pending-screen";
import { useSchemaForm } from "@/components/use-schema-form";
import { useLiveDocument } from "@/realtime/use-listener";
import { CapacityField, PhotoField, ServicesField } from "@/screens/driver/vehicle-fields";
import { useProfile } from "@/state/session-store";

const NEW_VEHICLE = { services: [], plate: "", capacity: "medium", photoUrl: null };

function VehicleForm({ vehicle }) {
  const { t } = useTranslation();
  const { id: driverId, activeJobId } = useProfile();
  const form = useSchemaForm(vehicleSchema, vehicle);
  return (
    <EditScreen
      title={t("vehicle.title")}
      form={form}
      isLocked={Boolean(activeJobId)}
      onSave={(values) => saveVehicle(driverId, values)}
    >
      {activeJobId ? <Banner icon="lock" message={t("vehicle.locked")} /> : null}
      <ServicesField control={form.control} />
      <FormField
        control={form.control}
        name="plate"
        icon="hash"
        label={t("vehicle.plate")}
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
      />
      <CapacityField control={form.control} />
      <PhotoField control={form.control} />
    </EditScreen>
  );
}

export function VehicleScreen() {
  const { t } = useTranslation();
  const { data: vehicle, error, retry } = useLiveDocument("vehicles", useProfile().id);
  if (vehicle !== undefined) return <VehicleForm vehicle={vehicle ?? NEW_VEHICLE} />;
  return <PendingScreen title={t("vehicle.title")} error={error} onRetry={retry} />;
}

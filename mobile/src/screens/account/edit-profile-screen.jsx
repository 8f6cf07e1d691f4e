import { contactSchema } from "@shayyal/backend/domain/profile-schemas";
import { useTranslation } from "react-i18next";

import { updateProfile } from "@/api/account";
import { EditScreen } from "@/components/edit-screen";
import { useSchemaForm } from "@/components/use-schema-form";
import { ContactFields } from "@/screens/account/contact-fields";
import { useProfile } from "@/state/session-store";

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { id, name, phone } = useProfile();
  const form = useSchemaForm(contactSchema, { name, phone });
  return (
    <EditScreen
      title={t("profile.edit")}
      form={form}
      onSave={(contact) => updateProfile(id, contact)}
    >
      <ContactFields form={form} />
    </EditScreen>
  );
}

import { useTranslation } from "react-i18next";

import { FormField } from "@/components/form-field";
import { PhoneField } from "@/components/phone-field";

export function ContactFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t("profile.name")}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormField
        as={PhoneField}
        control={form.control}
        name="phone"
        label={t("profile.phone")}
        placeholder={t("profile.phonePlaceholder")}
        hint={t("profile.phoneHint")}
      />
    </>
  );
}

import { contactSchema, SIGN_UP_ROLES } from "@shayyal/backend/domain/profile-schemas";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { signOutLocally } from "@/api/account";
import { callFunction } from "@/api/requests";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { IconDisc } from "@/components/icon-disc";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { SelectionMark } from "@/components/selection-mark";
import { Text } from "@/components/text";
import { useSchemaForm } from "@/components/use-schema-form";
import { useLanguage } from "@/i18n/use-language";
import { ContactFields } from "@/screens/account/contact-fields";

const ROLE_ICONS = { customer: "map-pin", driver: "truck" };

function RoleCard({ role, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <IconDisc icon={ROLE_ICONS[role]} tone={isSelected ? "cyan" : "secondary"} size={44} />
      <View className="flex-1">
        <Text variant="subheading">{t(`role.${role}`)}</Text>
        <Text variant="caption" tone="secondary">
          {t(`onboarding.roleHint.${role}`)}
        </Text>
      </View>
      <SelectionMark isSelected={isSelected} />
    </Card>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [role, setRole] = useState("customer");
  const form = useSchemaForm(contactSchema, { name: "", phone: "" });
  const creation = useMutation({
    mutationFn: (contact) => callFunction("createProfile", { ...contact, role, language })
  });

  return (
    <Screen
      header={
        <ScreenHeader
          leading={
            <IconButton
              icon="arrow-left"
              label={t("onboarding.useOtherEmail")}
              onPress={signOutLocally}
            />
          }
          title={t("onboarding.title")}
        />
      }
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t(`onboarding.continueAs.${role}`)}
            requiresNetwork
            isBusy={creation.isPending || creation.isSuccess}
            onPress={form.handleSubmit((contact) => creation.mutate(contact))}
          />
        </>
      }
    >
      <ContactFields form={form} />
      <Section title={t("onboarding.roleQuestion")}>
        {SIGN_UP_ROLES.map((option) => (
          <RoleCard
            key={option}
            role={option}
            isSelected={option === role}
            onPress={() => setRole(option)}
          />
        ))}
        <Text variant="caption" tone="tertiary">
          {t("onboarding.roleIsFinal")}
        </Text>
      </Section>
    </Screen>
  );
}

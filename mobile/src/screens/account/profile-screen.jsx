import { isolateLeftToRight } from "@shayyal/backend/domain/text";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { CountBadge } from "@/components/count-badge";
import { Divider } from "@/components/divider";
import { Heading } from "@/components/heading";
import { IconButton } from "@/components/icon-button";
import { IconText } from "@/components/icon-text";
import { LanguageToggle } from "@/components/language-toggle";
import { ListRow } from "@/components/list-row";
import { PersonSummary } from "@/components/person-summary";
import { PushBanner } from "@/components/push-banner";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { DeleteAccountSheet, SignOutSheet } from "@/screens/account/account-sheets";
import { useUnreadSupportCount } from "@/screens/chat/support-button";
import { useProfile } from "@/state/session-store";

const SUPPORT_LINK = { path: "/support", icon: "headset", titleKey: "support.title" };
const PRIVACY_LINK = { path: "/privacy", icon: "shield", titleKey: "privacy.title" };
const LINKS_BY_ROLE = {
  customer: [
    { path: "/address/saved", icon: "house", titleKey: "address.savedTitle" },
    { path: "/roadside-help", icon: "siren", titleKey: "roadside.title" },
    SUPPORT_LINK,
    PRIVACY_LINK
  ],
  driver: [
    { path: "/vehicle", icon: "truck", titleKey: "vehicle.title" },
    { path: "/earnings", icon: "wallet", titleKey: "earnings.title" },
    { path: "/history", icon: "receipt-text", titleKey: "jobs.historyTitle" },
    SUPPORT_LINK,
    PRIVACY_LINK
  ],
  agent: [PRIVACY_LINK]
};

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const unreadCount = useUnreadSupportCount();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen hasTabBar header={<Heading>{t("tabs.profile")}</Heading>}>
      <PushBanner />
      <Card className="gap-3">
        <PersonSummary person={profile} detail={t(`role.${profile.role}`)}>
          <IconButton
            icon="pencil-line"
            label={t("profile.edit")}
            onPress={() => router.navigate("/edit-profile")}
          />
        </PersonSummary>
        <Divider />
        <IconText icon="phone" text={isolateLeftToRight(profile.phone)} />
        <IconText icon="mail" text={isolateLeftToRight(profile.email)} />
      </Card>
      <Section title={t("profile.language")}>
        <LanguageToggle />
      </Section>
      <Card padding="rows">
        {LINKS_BY_ROLE[profile.role].map((link) => (
          <ListRow
            key={link.path}
            icon={link.icon}
            title={t(link.titleKey)}
            trailing={
              link === SUPPORT_LINK && unreadCount > 0 ? (
                <CountBadge count={unreadCount} />
              ) : undefined
            }
            onPress={() => router.navigate(link.path)}
          />
        ))}
      </Card>
      <View className="gap-1">
        <Button
          variant="secondary"
          isSmall
          icon="log-out"
          label={t("profile.signOut")}
          onPress={() => setOpenSheet("signOut")}
        />
        <Button
          variant="dangerLink"
          isSmall
          label={t("profile.delete")}
          onPress={() => setOpenSheet("delete")}
        />
      </View>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors } from "@/design/tokens";
import { useIsOffline } from "@/state/connection-store";

export function OnlineSwitch({ isOnline, isBusy, onChange }) {
  const { t } = useTranslation();
  const hasNoNetwork = useIsOffline();
  const tone = isOnline ? "success" : "secondary";
  return (
    <Touchable
      role="switch"
      aria-label={t("driver.online")}
      aria-checked={isOnline}
      disabled={isBusy || hasNoNetwork}
      onPress={() => onChange(!isOnline)}
      className={`flex-row items-center gap-2 rounded-full border px-4 ${isOnline ? "border-success/40 bg-success/10" : "border-border bg-fill"} ${hasNoNetwork ? "opacity-40" : ""}`}
    >
      {isBusy ? <ActivityIndicator color={colors[tone]} /> : <Icon name="power" color={tone} />}
      <Text variant="label" tone={tone}>
        {isOnline ? t("driver.online") : t("driver.offline")}
      </Text>
    </Touchable>
  );
}

import { CODE_LENGTH, CODE_RESEND_INTERVAL_MS } from "@shayyal/backend/domain/limits";
import { isolateLeftToRight } from "@shayyal/backend/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { signInWithCode } from "@/api/account";
import { getErrorReason } from "@/api/requests";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Heading } from "@/components/heading";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { formatCountdown } from "@/i18n/format-time";
import { CodeInput } from "@/screens/auth/code-input";
import { useCodeRequest } from "@/screens/auth/use-code-request";
import { getServerTimeMs, useRemainingSeconds } from "@/state/server-clock";

export function VerifyCodeScreen() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams();
  const [code, setCode] = useState("");
  const [sentAtMs, setSentAtMs] = useState(getServerTimeMs);
  const resendSeconds = useRemainingSeconds(sentAtMs + CODE_RESEND_INTERVAL_MS);

  const verification = useMutation({
    mutationFn: (completeCode) => signInWithCode(email, completeCode),
    onError(error) {
      if (getErrorReason(error) === "wrong_code") setCode("");
    }
  });
  const codeRequest = useCodeRequest(() => {
    setSentAtMs(getServerTimeMs());
    setCode("");
    verification.reset();
  });

  function handleCodeChange(nextCode) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    codeRequest.reset();
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t("signIn.verify")}
          requiresNetwork
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View className="gap-1">
        <Heading>{t("signIn.codeTitle")}</Heading>
        <Text tone="secondary">{t("signIn.codeSent", { email: isolateLeftToRight(email) })}</Text>
      </View>
      <CodeInput value={code} hasError={verification.isError} onChange={handleCodeChange} />
      <ErrorBanner error={codeRequest.error ?? verification.error} />
      {resendSeconds > 0 ? (
        <Text tone="tertiary" isCentered className="py-2.5">
          {t("signIn.resendIn", { time: formatCountdown(resendSeconds) })}
        </Text>
      ) : (
        <Button
          variant="link"
          isSmall
          label={t("signIn.resend")}
          requiresNetwork
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      )}
    </Screen>
  );
}

import { emailSchema } from "@shayyal/backend/domain/field-schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { z } from "zod/v3";

import { getErrorReason } from "@/api/requests";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormField } from "@/components/form-field";
import { Heading } from "@/components/heading";
import { LanguageToggle } from "@/components/language-toggle";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useIsKeyboardVisible } from "@/components/use-is-keyboard-visible";
import { useSchemaForm } from "@/components/use-schema-form";
import { Logo } from "@/design/artwork/logo";
import { StreetBackdrop } from "@/design/artwork/street-backdrop";
import { usePageInsets } from "@/design/use-page-insets";
import { useCodeRequest } from "@/screens/auth/use-code-request";

const formSchema = z.object({ email: emailSchema });

function openCodeScreen(email) {
  // Android tells a new screen about the keyboard only when it opens again.
  Keyboard.dismiss();
  router.navigate({ pathname: "/verify-code", params: { email } });
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { isCompact } = usePageInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useSchemaForm(formSchema, { email: "" });
  const codeRequest = useCodeRequest(openCodeScreen);
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));
  const errorReason = codeRequest.error && getErrorReason(codeRequest.error);
  // A rate limit means that an earlier code was sent, and it may still be valid.
  const enterCodeAction = {
    label: t("signIn.haveCode"),
    onPress: () => openCodeScreen(codeRequest.variables)
  };

  return (
    <Screen
      backdrop={
        <View className="absolute h-[57%] w-full">
          <StreetBackdrop hasRoute={!isCompact && !isKeyboardVisible} />
        </View>
      }
      header={
        <View className="w-48">
          <LanguageToggle />
        </View>
      }
      footer={
        <>
          <FormField
            control={form.control}
            name="email"
            label={t("signIn.email")}
            placeholder={t("signIn.emailPlaceholder")}
            icon="mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            isLeftToRight
            onSubmitEditing={submitEmail}
          />
          <ErrorBanner
            error={codeRequest.error}
            action={errorReason === "rate_limited" ? enterCodeAction : null}
          />
          <Button
            className="mt-2"
            label={errorReason === "mail_failed" ? t("signIn.resend") : t("signIn.sendCode")}
            requiresNetwork
            isBusy={codeRequest.isPending}
            onPress={submitEmail}
          />
          <Touchable
            role="link"
            onPress={() => router.navigate("/privacy")}
            className="justify-center"
          >
            <Text variant="caption" tone="tertiary" isCentered>
              {t("signIn.privacyNotice")}{" "}
              <Text variant="captionLabel" tone="cyan">
                {t("privacy.title")}
              </Text>
            </Text>
          </Touchable>
        </>
      }
    >
      <View className="grow justify-end gap-2">
        <View className="mb-2 flex-row items-center gap-3">
          <Logo size={56} />
          <Text variant="display">{t("common.appName")}</Text>
        </View>
        <Heading>{t("signIn.headline")}</Heading>
        <Text tone="secondary">{t("signIn.prompt")}</Text>
      </View>
    </Screen>
  );
}

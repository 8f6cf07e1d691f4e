import { messageBodySchema } from "@shayyal/backend/domain/field-schemas";
import { MAX_MESSAGE_LENGTH } from "@shayyal/backend/domain/limits";
import { QUICK_REPLIES } from "@shayyal/backend/domain/threads";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/chip";
import { FieldError } from "@/components/field-error";
import { GradientFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { TextInput } from "@/components/text-input";
import { Touchable } from "@/components/touchable";
import { useLanguage } from "@/i18n/use-language";
import { setMessageDraft, useChatStore } from "@/state/chat-store";
import { enqueueMessage } from "@/state/outbox-store";
import { useProfile } from "@/state/session-store";

const INPUT_STYLE = { maxHeight: 120, paddingVertical: 12 };

export function Composer({ threadId, quickReplyKeys = [] }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const senderId = useProfile().id;
  const draft = useChatStore((state) => state.drafts[threadId] ?? "");
  const { success: canSend, data: body } = messageBodySchema.safeParse(draft);
  const excessLength = draft.trim().length - MAX_MESSAGE_LENGTH;

  function sendDraft() {
    enqueueMessage({ threadId, senderId, body });
    setMessageDraft(threadId, "");
  }

  return (
    <>
      {draft === "" && (
        <View className="flex-row flex-wrap gap-2">
          {quickReplyKeys.map((quickReplyKey) => {
            const text = QUICK_REPLIES[quickReplyKey][language];
            return (
              <Chip
                key={quickReplyKey}
                label={text}
                onPress={() => enqueueMessage({ threadId, senderId, body: text, quickReplyKey })}
              />
            );
          })}
        </View>
      )}
      {excessLength > 0 && <FieldError message={t("errors.message_too_long")} />}
      <View className="flex-row items-end gap-3">
        <View className="min-h-input flex-1 justify-center rounded-control border border-border bg-fill px-3.5">
          <TextInput
            multiline
            aria-label={t("chat.message")}
            placeholder={t("chat.message")}
            value={draft}
            onChangeText={(text) => setMessageDraft(threadId, text)}
            style={INPUT_STYLE}
          />
        </View>
        <Touchable
          aria-label={t("chat.send")}
          disabled={!canSend}
          onPress={sendDraft}
          className="h-input w-input items-center justify-center overflow-hidden rounded-control bg-raised"
        >
          {canSend ? <GradientFill name="action" isHorizontal /> : null}
          <Icon name="send-horizontal" color={canSend ? "background" : "tertiary"} />
        </Touchable>
      </View>
    </>
  );
}

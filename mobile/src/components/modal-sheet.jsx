import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";

import { DirectionRoot } from "@/components/direction-root";
import { KeyboardArea } from "@/components/keyboard-area";
import { SheetSurface } from "@/components/sheet-surface";
import { Text } from "@/components/text";
import { usePageInsets } from "@/design/use-page-insets";

/** A sheet over the whole app, open while mounted. Back, a swipe or the scrim calls `onClose`. */
export function ModalSheet({ title, body, footer, onClose, children }) {
  const { t } = useTranslation();
  const { top } = usePageInsets();
  // A push or an assignment can open another screen, which the sheet must not cover.
  const isFocused = useIsFocused();
  const closeSheet = () => onClose();
  const handle = {
    label: t("common.close"),
    onPress: closeSheet,
    onSwipe: (isDownward) => isDownward && closeSheet()
  };
  const header = (
    <View className="gap-1 pb-1 pt-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {body ? <Text tone="secondary">{body}</Text> : null}
    </View>
  );

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeSheet}
    >
      <DirectionRoot>
        <View className="flex-1 bg-scrim">
          <KeyboardArea>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={closeSheet}
              className="grow"
              style={{ minHeight: top }}
            />
            <View className="shrink">
              <SheetSurface handle={handle} header={header} footer={footer}>
                {children}
              </SheetSurface>
            </View>
          </KeyboardArea>
        </View>
      </DirectionRoot>
    </Modal>
  );
}

import { View } from "react-native";

import { GradientFill } from "@/components/gradient-fill";
import { KeyboardArea } from "@/components/keyboard-area";
import { OfflineBanner } from "@/components/offline-banner";
import { ScrollArea } from "@/components/scroll-area";
import { usePageInsets } from "@/design/use-page-insets";

/**
 * A page with a fixed `header` and `footer` around its content.
 * Pass `isScrollable={false}` when the content is a list that scrolls itself.
 */
export function Screen({
  header,
  footer,
  backdrop,
  offlineMessage,
  hasTabBar,
  isScrollable = true,
  children
}) {
  const { top, bottom, gutter } = usePageInsets({ hasTabBar });
  const gutterStyle = { paddingHorizontal: gutter };
  return (
    <View className="flex-1 bg-background">
      {backdrop ?? <GradientFill name="page" />}
      <KeyboardArea>
        <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="gap-3 pb-3" style={gutterStyle}>
            {header}
            <OfflineBanner message={offlineMessage} />
          </View>
          {isScrollable ? (
            <ScrollArea contentContainerClassName="grow">
              <View className="grow gap-4 pb-3 pt-1" style={gutterStyle}>
                {children}
              </View>
            </ScrollArea>
          ) : (
            <View className="flex-1 gap-3" style={gutterStyle}>
              {children}
            </View>
          )}
          {footer ? (
            <View className="gap-2 pt-2" style={gutterStyle}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardArea>
    </View>
  );
}

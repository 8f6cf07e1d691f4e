import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { GradientFill } from "@/components/gradient-fill";
import { ScrollArea } from "@/components/scroll-area";
import { usePageInsets } from "@/design/use-page-insets";

const SWIPE_ACTIVATION_DISTANCE = 12;

/**
 * The body of a bottom sheet: a handle and `header` that take swipes, content that scrolls,
 * and a `footer` that stays visible. `handle` is `{label, onPress, onSwipe(isDownward)}`.
 */
export function SheetSurface({ handle, header, footer, hasTabBar, isScrollable = true, children }) {
  const { bottom, gutter } = usePageInsets({ hasTabBar });
  const gutterStyle = { paddingHorizontal: gutter };
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd((event) => handle.onSwipe(event.translationY > 0));

  const content = (
    <View className={`gap-3 ${isScrollable ? "" : "flex-1"}`} style={gutterStyle}>
      {children}
    </View>
  );

  return (
    <View
      className="-mx-px -mb-px shrink grow gap-3 overflow-hidden rounded-t-sheet border border-border"
      style={{ paddingBottom: bottom }}
    >
      <GradientFill name="sheet" />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={gutterStyle}>
          <Pressable
            role="button"
            aria-label={handle.label}
            onPress={handle.onPress}
            className="z-10 -mb-5 h-target w-20 items-center self-center pt-2.5"
          >
            <View className="h-1 w-10 rounded-full bg-tertiary/40" />
          </Pressable>
          {header}
        </View>
      </GestureDetector>
      {children && isScrollable ? <ScrollArea>{content}</ScrollArea> : null}
      {children && !isScrollable ? content : null}
      {footer ? (
        <View className="gap-2" style={gutterStyle}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

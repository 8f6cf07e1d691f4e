import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { getAdapters } from "@/adapters/registry";
import { GradientFill } from "@/components/gradient-fill";
import { IconButton } from "@/components/icon-button";
import { KeyboardArea } from "@/components/keyboard-area";
import { OfflineBanner } from "@/components/offline-banner";
import { SheetSurface } from "@/components/sheet-surface";
import { useIsKeyboardVisible } from "@/components/use-is-keyboard-visible";
import { motion } from "@/design/tokens";
import { usePageInsets } from "@/design/use-page-insets";

const MIN_MAP_HEIGHT = 128;
const LIST_SHEET_HEIGHT = { regular: "62%", compact: "72%" };

/**
 * A full-screen map under a `header` and a collapsible sheet.
 *
 * - `map` holds the props of the map view, and `mapOverlay` is centred on its visible part.
 * - `hasList` fixes the sheet's height, so that rows stay in position when the list grows.
 */
export function MapScreen({
  map,
  mapOverlay,
  header,
  sheetHeader,
  footer,
  hasTabBar,
  hasList = false,
  onRecenter,
  children
}) {
  const { t } = useTranslation();
  const { MapView } = getAdapters();
  const { top, gutter, isCompact } = usePageInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);
  const padding = useMemo(
    () => ({ top: headerHeight, bottom: sheetHeight }),
    [headerHeight, sheetHeight]
  );

  function recenterMap() {
    setHasPanned(false);
    setRecenterCount(recenterCount + 1);
    onRecenter?.();
  }

  const handle = {
    label: isCollapsed ? t("map.expandSheet") : t("map.collapseSheet"),
    onPress: () => setIsCollapsed(!isCollapsed),
    onSwipe: setIsCollapsed
  };
  const listHeight = isCompact ? LIST_SHEET_HEIGHT.compact : LIST_SHEET_HEIGHT.regular;

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <MapView
        {...map}

        padding={padding}
        focusKey={recenterCount}
        onUserPan={() => setHasPanned(true)}
      />
      <KeyboardArea>
        <View
          pointerEvents="box-none"
          className="gap-2 pb-3"
          style={{ paddingTop: top, paddingHorizontal: gutter }}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <GradientFill name="mapHeader" />
          {header}
          <OfflineBanner />
        </View>
        <View
          pointerEvents="box-none"
          className="grow items-center justify-center"
          style={{ minHeight: isKeyboardVisible || hasList ? 0 : MIN_MAP_HEIGHT }}
        >
          {mapOverlay}
          {hasPanned || onRecenter ? (
            <View className="absolute bottom-7" style={{ end: gutter }}>
              <IconButton
                icon="locate-fixed"
                color="cyan"
                label={t("map.recenter")}
                onPress={recenterMap}
              />
            </View>
          ) : null}
        </View>
        <Animated.View
          entering={FadeIn.duration(motion.enterMs)}
          style={{ flexShrink: 1, height: hasList && !isCollapsed ? listHeight : undefined }}
          onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
        >
          <SheetSurface
            handle={handle}
            header={sheetHeader}
            footer={footer}
            hasTabBar={hasTabBar}
            isScrollable={!hasList}
          >
            {isCollapsed ? null : children}
          </SheetSurface>
        </Animated.View>
      </KeyboardArea>
    </View>
  );
}

import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/design/tokens";

const EDGE_GAP = 12;

/** Returns the padding that keeps content clear of the screen edges and system bars. */
export function usePageInsets({ hasTabBar = false } = {}) {
  const safeArea = useSafeAreaInsets();
  const isCompact = useWindowDimensions().width < sizes.compactWidth;
  return {
    isCompact,
    gutter: isCompact ? sizes.compactGutter : sizes.gutter,
    top: safeArea.top + EDGE_GAP,
    bottom: safeArea.bottom + EDGE_GAP + (hasTabBar ? sizes.tabBar + EDGE_GAP : 0)
  };
}

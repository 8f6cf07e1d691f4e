import Svg, { Circle, G, Path } from "react-native-svg";

import { GradientPath } from "@/design/artwork/gradient-path";
import { colors } from "@/design/tokens";

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <GradientPath
        isDiagonal
        stops={[colors.violet, colors.blue, colors.cyan]}
        d="M18 0h28a18 18 0 0 1 18 18v28a18 18 0 0 1-18 18H18A18 18 0 0 1 0 46V18A18 18 0 0 1 18 0z"
      />
      <G
        fill="none"
        stroke={colors.background}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={32} cy={17} r={5.5} />
        <Path d="M32 23v6.5a10.5 10.5 0 1 1-10.5 10.5l3 2" />
      </G>
    </Svg>
  );
}

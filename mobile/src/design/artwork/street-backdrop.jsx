import { useId } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors, mapColors } from "@/design/tokens";

const MINOR_STREETS = [
  "M-10 70C60 40 120 84 190 58S330 10 400 44",
  "M-10 146C50 120 110 150 168 124S300 96 400 112",
  "M-10 300C70 270 110 318 190 300S320 262 400 292",
  "M-10 372C80 350 140 396 220 372S340 350 400 376",
  "M-10 440C90 420 170 462 260 440S360 424 400 446",
  "M44-10C24 70 72 130 48 210S20 360 56 490",
  "M128-10C150 60 104 110 122 180S96 250 84 288",
  "M262-10C240 60 288 110 268 190S300 330 272 490",
  "M344-10C364 70 322 130 346 220S330 380 356 490",
  "M48 210C90 190 130 206 176 176M268 232C300 250 350 226 400 236",
  "M86 60L82 134M304 30L310 102M232 290L226 370M162 378L170 446"
].join("");
const MAJOR_STREETS =
  "M-10 236C70 252 130 226 196 222M196-10C178 70 214 140 196 222S214 380 204 490";
const ROUTE = "M330 184C300 182 286 200 262 202S214 208 196 222S176 268 150 290S112 316 104 340";

function Route() {
  return (
    <>
      <Path d={ROUTE} fill="none" stroke={mapColors.routeGlow} strokeWidth={13} />
      <Path d={ROUTE} fill="none" stroke={mapColors.route} strokeWidth={4} />
      <Circle cx={104} cy={340} r={22} fill={mapColors.routeGlow} />
      <G stroke={colors.primary} strokeWidth={3}>
        <Circle cx={104} cy={340} r={8} fill={colors.cyan} />
        <Circle cx={330} cy={184} r={10} fill={colors.violet} />
      </G>
    </>
  );
}

/** A decorative street map, which fades into the page background. */
export function StreetBackdrop({ hasRoute }) {
  const fadeId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 480" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.background} stopOpacity={0.7} />
          <Stop offset={0.4} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.7} stopColor={colors.background} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={480} fill={mapColors.land} />
      <G fill="none" strokeLinecap="round">
        <Path d={MINOR_STREETS} stroke={mapColors.minorRoad} strokeWidth={2.5} />
        <Path d={MAJOR_STREETS} stroke={mapColors.majorRoad} strokeWidth={5} />
      </G>
      {hasRoute ? <Route /> : null}
      <Rect width={390} height={481} fill={`url(#${fadeId})`} />
    </Svg>
  );
}
